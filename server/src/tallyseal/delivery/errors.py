from enum import auto

from tallyseal.core.errors import ErrorCode


class DeliveryError(ErrorCode):
    RESEND_LIMIT_REACHED = auto()
    NOTICE_NOT_RESENDABLE = auto()
    ADDRESS_NOT_EDITABLE = auto()
    REMINDER_BEFORE_PUBLISH = auto()
    REMINDER_LIMIT_REACHED = auto()
    REMINDER_ALREADY_SENT = auto()
    REPORT_NOT_AUTHORISED = auto()
    REPORT_MALFORMED = auto()
    REPORT_UNMATCHED = auto()
    # Field errors.
    REMINDER_TIME_NONEXISTENT = auto()
    REMINDER_TIME_PASSED = auto()
    REMINDER_TIME_AFTER_CLOSE = auto()
