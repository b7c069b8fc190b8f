from enum import auto

from tallyseal.core.errors import ErrorCode


class ResultsError(ErrorCode):
    RECORD_NOT_PUBLISHED = auto()
    RESULTS_NOT_READY = auto()
    RESULTS_ALREADY_OPENED = auto()
    INVALID_PARTIAL_DECRYPTION = auto()
    PARTIAL_DECRYPTION_REPEATED = auto()
