from tallyseal.audit.chain import AuditAction


class ElectionAction(AuditAction):
    CREATED = "election.created"
    EDITED = "election.edited"
    DELETED = "election.deleted"
    PUBLISHED = "election.published"
    EXTENDED = "election.extended"
    CANDIDATE_WITHDRAWN = "election.candidate_withdrawn"
    CANCELLED = "election.cancelled"
