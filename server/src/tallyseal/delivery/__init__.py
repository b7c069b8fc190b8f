"""Sends queued notices over SMTP and tracks what became of them."""
