"""Drawing of PDFs: fonts, colours and shared parts. It knows nothing about elections."""
