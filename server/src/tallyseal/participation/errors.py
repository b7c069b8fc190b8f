from enum import auto

from tallyseal.core.errors import ErrorCode


class ParticipationError(ErrorCode):
    ALREADY_VOTED = auto()
    ELECTION_NOT_OPEN = auto()
    ELECTION_CLOSED = auto()
    ELECTION_CANCELLED = auto()
