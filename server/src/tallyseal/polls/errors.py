from enum import auto

from tallyseal.core.errors import ErrorCode


class PollError(ErrorCode):
    POLL_CLOSED = auto()
    POLL_ALREADY_ANSWERED = auto()
    POLL_OPTION_REPEATED = auto()
    POLL_CLOSE_TIME_PASSED = auto()
