"""Offers that the operator prepares for an organisation, and their invoices."""
