from tallyseal.audit.chain import AuditAction


class PollAction(AuditAction):
    CREATED = "poll.created"
    CLOSED = "poll.closed"
    DELETED = "poll.deleted"
