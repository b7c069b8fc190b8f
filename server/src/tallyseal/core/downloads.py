def build_attachment_headers(file_name: str) -> dict[str, str]:
    """`file_name` goes into the header unescaped, so it must hold no text from a user."""
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}
