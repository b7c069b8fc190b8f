from enum import auto

from tallyseal.core.errors import ErrorCode


class DeletionError(ErrorCode):
    HOLDS_KEY_SHARE = auto()
    ELECTIONS_UNFINISHED = auto()
    CANNOT_REMOVE_SELF = auto()
    DELETION_PLAN_CHANGED = auto()
