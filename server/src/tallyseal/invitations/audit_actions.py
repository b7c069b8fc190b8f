from tallyseal.audit.chain import AuditAction


class InvitationAction(AuditAction):
    SENT = "invitation.sent"
    REVOKED = "invitation.revoked"
    ACCEPTED = "invitation.accepted"
