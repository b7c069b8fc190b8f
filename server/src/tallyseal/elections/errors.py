from enum import auto

from tallyseal.core.errors import ErrorCode


class ElectionError(ErrorCode):
    DRAFT_CONFLICT = auto()
    ELECTION_FROZEN = auto()
    PHOTO_MISSING = auto()
    TIME_DOES_NOT_EXIST = auto()
