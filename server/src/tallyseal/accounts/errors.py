from enum import auto

from tallyseal.core.errors import ErrorCode


class AccountError(ErrorCode):
    SIGN_IN_FAILED = auto()
    WRONG_PASSWORD = auto()
    LINK_INVALID = auto()
    EMAIL_ALREADY_VERIFIED = auto()
