from tallyseal.audit.chain import AuditAction


class OfferAction(AuditAction):
    PREPARED = "offer.prepared"
    ACCEPTED = "offer.accepted"
    DECLINED = "offer.declined"
