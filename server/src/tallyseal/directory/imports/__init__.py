"""CSV import, in the order: decoding, table, columns, rows, matching, storage."""
