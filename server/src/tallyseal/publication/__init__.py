"""Publish: validates a draft, seals its configuration and freezes it."""
