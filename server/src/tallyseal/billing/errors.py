from enum import auto

from tallyseal.core.errors import ErrorCode


class BillingError(ErrorCode):
    OFFER_ALREADY_DECIDED = auto()
