from tallyseal.cli import cli

cli(prog_name="tallyseal")
