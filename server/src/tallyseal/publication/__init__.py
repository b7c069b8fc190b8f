"""Ends a draft: Publish validates, seals and freezes it, and Delete discards it."""
