"""The voting protocol as pure functions. docs/protocol.md defines every byte format."""
