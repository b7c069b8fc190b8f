"""Elections and their drafts: offices, motions, candidates and registration fields."""
