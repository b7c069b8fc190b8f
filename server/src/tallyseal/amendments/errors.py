from enum import auto

from tallyseal.core.errors import ErrorCode


class AmendmentError(ErrorCode):
    NOT_AMENDABLE = auto()
    EXTENSION_NEEDS_OPEN_VOTING = auto()
    EXTENSION_NOT_LATER = auto()
    CANDIDATE_NOT_STANDING = auto()
    WITHDRAWAL_AFTER_CLOSE = auto()
    CANCELLATION_DURING_DECRYPTION = auto()
