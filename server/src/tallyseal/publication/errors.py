from enum import auto

from tallyseal.core.errors import ErrorCode


class PublicationError(ErrorCode):
    """What keeps a draft from being published."""

    TITLE_MISSING = auto()
    OPEN_TIME_MISSING = auto()
    CLOSE_TIME_MISSING = auto()
    CLOSE_NOT_AFTER_OPEN = auto()
    CLOSE_TIME_PASSED = auto()
    OFFICE_MISSING = auto()
    TOO_MANY_OPTIONS = auto()
    OFFICE_TITLE_MISSING = auto()
    OFFICE_NEEDS_CANDIDATES = auto()
    CANDIDATE_NAME_MISSING = auto()
    CANDIDATE_NAME_REPEATED = auto()
    MOTION_TEXT_MISSING = auto()
    MOTION_RULE_INVALID = auto()
    QUORUM_INVALID = auto()
    FIELD_LABEL_MISSING = auto()
    FIELD_PATTERN_INVALID = auto()
    FIELD_CHOICES_INVALID = auto()
    BOARD_KEY_NOT_READY = auto()
