"""The public web pages and the app link association documents."""
