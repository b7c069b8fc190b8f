"""Who has voted: one bitmap per election, so that no row of a voter changes at a cast."""
