"""Removing a team member, and deleting an account with, at the last, its organisation."""
