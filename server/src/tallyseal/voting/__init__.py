"""Credential lookup, casting and the stored ballots."""
