from enum import auto

from tallyseal.core.errors import ErrorCode


class WriteInError(ErrorCode):
    WRITE_IN_ALREADY_MODERATED = auto()
    WRITE_IN_LIMIT_REACHED = auto()
