from fastapi import Response


class PdfResponse(Response):
    media_type = "application/pdf"

    def __init__(self, file_name: str, content: bytes, status_code: int = 200) -> None:
        """`file_name` goes into a header as it is, so it must hold no text from a user."""
        headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
        super().__init__(content, status_code, headers)
