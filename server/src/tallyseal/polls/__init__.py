"""Quick, non-binding polls that are shared by link."""
