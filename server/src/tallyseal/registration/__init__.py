"""The roll of an election: registration, review and credentials."""
