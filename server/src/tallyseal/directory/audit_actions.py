from tallyseal.audit.chain import AuditAction


class DirectoryAction(AuditAction):
    MEMBER_ADDED = "member.added"
    MEMBER_UPDATED = "member.updated"
    MEMBER_DELETED = "member.deleted"
    IMPORTED = "directory.imported"
    EXPORTED = "directory.exported"
