from tallyseal.audit.chain import AuditAction


class DeletionAction(AuditAction):
    TEAM_MEMBER_REMOVED = "account.removed"
    ACCOUNT_DELETED = "account.deleted"
