"""Removing a team member, and deleting an account or the last organiser's organisation."""
