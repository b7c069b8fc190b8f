from tallyseal.audit.chain import AuditAction


class WriteInAction(AuditAction):
    APPROVED = "write_in.approved"
    REJECTED = "write_in.rejected"
