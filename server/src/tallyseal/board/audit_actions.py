from tallyseal.audit.chain import AuditAction


class BoardAction(AuditAction):
    CONFIGURED = "board.configured"
    REMOVED = "board.removed"
    RESTARTED = "board.restarted"
    MEMBER_REMINDED = "board.member_reminded"
    MEMBER_LEFT = "board.member_left"
    PACKAGE_SUBMITTED = "board.package_submitted"
    SUB_SHARES_SUBMITTED = "board.sub_shares_submitted"
    KEY_CONFIRMED = "board.key_confirmed"
    KEY_CHECKED = "board.key_checked"
    SHARE_RELAYED = "board.share_relayed"
    DECRYPTION_SUBMITTED = "board.decryption_submitted"
