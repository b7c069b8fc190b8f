from tallyseal.audit.chain import AuditAction


class PhotoAction(AuditAction):
    UPLOADED = "photo.uploaded"
