"""Names that voters write in, and their moderation."""
