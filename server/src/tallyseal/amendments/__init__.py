"""Changes to a published election: extension, withdrawal and cancellation."""
