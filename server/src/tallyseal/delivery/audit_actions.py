from tallyseal.audit.chain import AuditAction


class DeliveryAction(AuditAction):
    NOTICE_RESENT = "notice.resent"
    NOTICE_DISMISSED = "notice.dismissed"
    NOTICES_RETRIED = "notices.retried"
    MAIL_PREFERENCES_UPDATED = "mail_preferences.updated"
    TEST_NOTICE_SENT = "test_notice.sent"
    REMINDER_SCHEDULED = "reminder.scheduled"
    REMINDER_SENT = "reminder.sent"
    REMINDER_CANCELLED = "reminder.cancelled"
