"""What the election officer files: the report, the totals and the list of who voted."""
