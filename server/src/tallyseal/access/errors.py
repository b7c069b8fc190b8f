from enum import auto

from tallyseal.core.errors import ErrorCode


class AccessError(ErrorCode):
    NOT_AUTHENTICATED = auto()
    EMAIL_NOT_VERIFIED = auto()
    FORBIDDEN = auto()
    ALREADY_IN_ORGANISATION = auto()
