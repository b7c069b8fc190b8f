from tallyseal.audit.chain import AuditAction


class ResultsAction(AuditAction):
    CLOSED = "count.closed"
    TALLIED = "count.tallied"
