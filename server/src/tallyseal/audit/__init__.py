"""The hash chain of administrative actions."""
