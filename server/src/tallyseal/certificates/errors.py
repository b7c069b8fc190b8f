from enum import auto

from tallyseal.core.errors import ErrorCode


class CertificateError(ErrorCode):
    UNKNOWN_VERIFY_CODE = auto()
    NO_TIE = auto()
    TIE_ALREADY_SETTLED = auto()
    INVALID_TIE_SELECTION = auto()
