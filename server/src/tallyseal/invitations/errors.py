from enum import auto

from tallyseal.core.errors import ErrorCode


class InvitationError(ErrorCode):
    ALREADY_ON_TEAM = auto()
    INVITATION_NOT_PENDING = auto()
