from enum import auto

from tallyseal.core.errors import ErrorCode


class VotingError(ErrorCode):
    UNKNOWN_CREDENTIAL = auto()
    INVALID_BALLOT = auto()
    DUPLICATE_BALLOT = auto()
