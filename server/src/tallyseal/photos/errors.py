from enum import auto

from tallyseal.core.errors import ErrorCode


class PhotoError(ErrorCode):
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
