"""From close to the sealed tally: the shuffle, the encrypted totals and their decryption."""
