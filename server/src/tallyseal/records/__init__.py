"""The public record of an election, and the result as its organisation reads it."""
