"""Signing up and in, passwords, and the settings of an account and its organisation."""
