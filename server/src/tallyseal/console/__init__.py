"""Read-only summaries for the Console, gathered from the other domains."""
