from tallyseal.audit.chain import AuditAction


class AccountAction(AuditAction):
    ORGANISATION_CREATED = "organisation.created"
    ORGANISATION_UPDATED = "organisation.updated"
    UPDATED = "account.updated"
    PASSWORD_CHANGED = "account.password_changed"
