from http import HTTPStatus

from tallyseal.core.errors import ApiError
from tallyseal.directory.errors import DirectoryError


class UnreadableFileError(ApiError):
    """Refuses a whole file."""

    def __init__(self, code: DirectoryError, message: str, **params: int) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, params)
