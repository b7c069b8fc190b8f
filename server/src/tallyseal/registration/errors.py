from enum import auto

from tallyseal.core.errors import ErrorCode


class RegistrationError(ErrorCode):
    ALREADY_REGISTERED = auto()
    SELF_REGISTRATION_OFF = auto()
    ROLL_FULL = auto()
    ALREADY_REVIEWED = auto()
    NOT_ON_ROLL = auto()
    ROLL_FINAL = auto()
    NEW_CODE_LINK_INVALID = auto()
    # Field errors.
    NOT_A_NUMBER = auto()
    PATTERN_MISMATCH = auto()
    ADDRESS_IN_USE = auto()
