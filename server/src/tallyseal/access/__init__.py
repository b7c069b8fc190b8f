"""Who is calling: organisations, accounts, session tokens and roles."""
