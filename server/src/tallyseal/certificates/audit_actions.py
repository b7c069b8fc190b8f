from tallyseal.audit.chain import AuditAction


class CertificateAction(AuditAction):
    CERTIFIED = "count.certified"
    TIE_SETTLED = "count.tie_settled"
