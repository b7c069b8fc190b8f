"""Certificates of Election, and the settlement of ties."""
