from fastapi import Response

from tallyseal.core.downloads import build_attachment_headers


class PdfResponse(Response):
    media_type = "application/pdf"

    def __init__(self, file_name: str, content: bytes, status_code: int = 200) -> None:
        super().__init__(content, status_code, build_attachment_headers(file_name))
