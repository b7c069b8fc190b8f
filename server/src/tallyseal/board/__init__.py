"""The board that holds an election key: its members, key generation and decryption."""
