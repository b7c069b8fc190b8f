"""Invitations to join an organisation's team."""
