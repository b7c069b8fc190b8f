"""The member directory of an organisation."""
