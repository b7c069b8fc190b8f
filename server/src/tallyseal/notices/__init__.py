"""Outgoing mail as database rows, and the contract by which domains compose it."""
