from tallyseal.audit.chain import AuditAction


class RegistrationAction(AuditAction):
    REGISTRANTS_APPROVED = "registrants.approved"
    REGISTRANTS_REJECTED = "registrants.rejected"
    VOTERS_ADDED = "voters.added"
    VOTER_REMOVED = "voter.removed"
    VOTER_ADDRESS_CHANGED = "voter.address_changed"
    SELF_REGISTRATION_ENABLED = "self_registration.enabled"
    SELF_REGISTRATION_DISABLED = "self_registration.disabled"
