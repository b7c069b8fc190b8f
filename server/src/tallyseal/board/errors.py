from enum import auto

from tallyseal.core.errors import ErrorCode


class BoardError(ErrorCode):
    BOARD_MEMBER_REPEATED = auto()
    BOARD_MEMBER_IS_OBSERVER = auto()
    BOARD_RESTART_REQUIRED = auto()
    BOARD_REMINDER_NOT_NEEDED = auto()
    BOARD_ATTEMPT_OUTDATED = auto()
    BOARD_STEP_NOT_OPEN = auto()
    BOARD_STEP_REPEATED = auto()
    WRONG_COMMITMENT_COUNT = auto()
    INVALID_BOARD_PACKAGE = auto()
    WRONG_SUB_SHARE_RECIPIENTS = auto()
    INVALID_POSSESSION_PROOF = auto()
    TRANSFER_NOT_FOUND = auto()
    TRANSFER_EXPIRED = auto()
