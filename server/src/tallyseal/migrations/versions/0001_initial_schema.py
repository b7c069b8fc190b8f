"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organisation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum(
                "en",
                "fr",
                "es",
                "de",
                "it",
                "pt",
                "nl",
                "pl",
                name="locale",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisation")),
    )
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("organiser", "board", "observer", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum(
                "en",
                "fr",
                "es",
                "de",
                "it",
                "pt",
                "nl",
                "pl",
                name="locale",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("session_version", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(organisation_id IS NULL) = (role IS NULL)",
            name=op.f("ck_account_role_in_organisation"),
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_account_organisation_id"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("email", name=op.f("uq_account_email")),
    )
    op.create_index(
        op.f("ix_account_organisation_id"), "account", ["organisation_id"], unique=False
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("prev_hash", sa.Text(), nullable=False),
        sa.Column("hash", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_audit_entry_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entry")),
        sa.UniqueConstraint(
            "organisation_id", "seq", name=op.f("uq_audit_entry_organisation_id_seq")
        ),
    )
    op.create_table(
        "election",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("local_opens_at", sa.DateTime(), nullable=True),
        sa.Column("local_closes_at", sa.DateTime(), nullable=True),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("allow_write_ins", sa.Boolean(), nullable=False),
        sa.Column("allow_self_registration", sa.Boolean(), nullable=False),
        sa.Column("random_candidate_order", sa.Boolean(), nullable=False),
        sa.Column(
            "quorum", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("board_threshold", sa.Integer(), nullable=True),
        sa.Column("board_size", sa.Integer(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "edited_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tallied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("certified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("configuration", sa.Text(), nullable=True),
        sa.Column("public_key", sa.Text(), nullable=True),
        sa.Column("config_seal", sa.Text(), nullable=True),
        sa.Column("roll_seal", sa.Text(), nullable=True),
        sa.Column("results_hash", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(board_threshold IS NULL AND board_size IS NULL) OR (board_threshold BETWEEN 2 AND board_size AND board_size <= 9) IS TRUE",
            name=op.f("ck_election_board_threshold_range"),
        ),
        sa.CheckConstraint(
            "published_at IS NULL OR (opens_at < closes_at AND config_seal IS NOT NULL) IS TRUE",
            name=op.f("ck_election_published_is_complete"),
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_election_organisation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_election")),
    )
    op.create_index(op.f("ix_election_closes_at"), "election", ["closes_at"], unique=False)
    op.create_index(
        op.f("ix_election_organisation_id"), "election", ["organisation_id"], unique=False
    )
    op.create_table(
        "invitation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("organiser", "board", "observer", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_accepted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_invitation_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitation")),
        sa.UniqueConstraint(
            "organisation_id", "email", name=op.f("uq_invitation_organisation_id_email")
        ),
    )
    op.create_index(op.f("ix_invitation_email"), "invitation", ["email"], unique=False)
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("membership_no", sa.Text(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum(
                "en",
                "fr",
                "es",
                "de",
                "it",
                "pt",
                "nl",
                "pl",
                name="locale",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "custom_data",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed(
                "replace(lower(translate(regexp_replace(normalize(name, NFKD), '[̀-ͯ]', '', 'g'), 'łŁøØ’', 'lLoO''')), 'ß', 'ss')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "replace(lower(translate(regexp_replace(normalize(name || ' ' || email || ' ' || coalesce(membership_no, '') || ' ' || CAST(jsonb_path_query_array(custom_data, '$.*') AS text), NFKD), '[̀-ͯ]', '', 'g'), 'łŁøØ’', 'lLoO''')), 'ß', 'ss')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_member_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member")),
        sa.UniqueConstraint(
            "organisation_id",
            "email",
            deferrable=True,
            name=op.f("uq_member_organisation_id_email"),
        ),
    )
    op.create_index(
        op.f("ix_member_organisation_id_sort_name_id"),
        "member",
        ["organisation_id", "sort_name", "id"],
        unique=False,
    )
    op.create_index(
        "uq_member_organisation_id_membership_no",
        "member",
        ["organisation_id", sa.literal_column("lower(membership_no)")],
        unique=True,
    )
    op.create_table(
        "offer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("plan_name", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "accepted", "declined", name="offerstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("invoice_pdf", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (decided_at IS NULL)", name=op.f("ck_offer_decision_time")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_offer_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offer")),
    )
    op.create_index(op.f("ix_offer_organisation_id"), "offer", ["organisation_id"], unique=False)
    op.create_table(
        "photo",
        sa.Column("hash", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=True),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("unused_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_photo_organisation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("hash", name=op.f("pk_photo")),
    )
    op.create_index(op.f("ix_photo_organisation_id"), "photo", ["organisation_id"], unique=False)
    op.create_table(
        "poll",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_poll_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poll")),
        sa.UniqueConstraint("slug", name=op.f("uq_poll_slug")),
    )
    op.create_index(
        op.f("ix_poll_organisation_id_created_at"),
        "poll",
        ["organisation_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "board",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["election_id"], ["election.id"], name=op.f("fk_board_election_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("election_id", name=op.f("pk_board")),
    )
    op.create_table(
        "election_record",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("closing_json", sa.Text(), nullable=False),
        sa.Column("encrypted_totals_json", sa.Text(), nullable=False),
        sa.Column("tally_json", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_election_record_election_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("election_id", name=op.f("pk_election_record")),
    )
    op.create_table(
        "mail_preferences",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("reply_to", sa.Text(), nullable=False),
        sa.Column("credential_message", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_mail_preferences_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_mail_preferences_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("election_id", name=op.f("pk_mail_preferences")),
    )
    op.create_index(
        op.f("ix_mail_preferences_organisation_id"),
        "mail_preferences",
        ["organisation_id"],
        unique=False,
    )
    op.create_table(
        "member_import",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("added_count", sa.Integer(), nullable=False),
        sa.Column("updated_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_member_import_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_member_import_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_import")),
    )
    op.create_index(
        op.f("ix_member_import_account_id"), "member_import", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_member_import_organisation_id"), "member_import", ["organisation_id"], unique=False
    )
    op.create_table(
        "office",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column(
            "motion", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["election_id"], ["election.id"], name=op.f("fk_office_election_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_office")),
    )
    op.create_index(op.f("ix_office_election_id"), "office", ["election_id"], unique=False)
    op.create_table(
        "participation",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("voted_bits", sa.LargeBinary(), nullable=False),
        sa.Column("ballot_count", sa.Integer(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("is_vacuumed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_participation_election_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("election_id", name=op.f("pk_participation")),
    )
    op.create_table(
        "poll_vote",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("poll_id", sa.Uuid(), nullable=False),
        sa.Column("option_index", sa.Integer(), nullable=False),
        sa.Column("device_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["poll_id"], ["poll.id"], name=op.f("fk_poll_vote_poll_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poll_vote")),
        sa.UniqueConstraint(
            "poll_id", "device_token", name=op.f("uq_poll_vote_poll_id_device_token")
        ),
    )
    op.create_index(
        op.f("ix_poll_vote_poll_id_option_index"),
        "poll_vote",
        ["poll_id", "option_index"],
        unique=False,
    )
    op.create_table(
        "registrant",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum(
                "en",
                "fr",
                "es",
                "de",
                "it",
                "pt",
                "nl",
                "pl",
                name="locale",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "answers", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("membership_key", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "replace(lower(translate(regexp_replace(normalize(name || ' ' || email || ' ' || coalesce(membership_key, ''), NFKD), '[̀-ͯ]', '', 'g'), 'łŁøØ’', 'lLoO''')), 'ß', 'ss')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "removed",
                name="registrantstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("roll_index", sa.Integer(), nullable=True),
        sa.Column("credential_hash", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(status = 'approved') = (credential_hash IS NOT NULL)",
            name=op.f("ck_registrant_approved_has_credential"),
        ),
        sa.CheckConstraint(
            "status <> 'approved' OR roll_index IS NOT NULL",
            name=op.f("ck_registrant_approved_on_roll"),
        ),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_registrant_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("fk_registrant_member_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_registrant_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrant")),
        sa.UniqueConstraint(
            "election_id", "position", name=op.f("uq_registrant_election_id_position")
        ),
        sa.UniqueConstraint(
            "election_id", "roll_index", name=op.f("uq_registrant_election_id_roll_index")
        ),
        sa.UniqueConstraint("email", "election_id", name=op.f("uq_registrant_email_election_id")),
    )
    op.create_index(
        op.f("ix_registrant_credential_hash"),
        "registrant",
        ["credential_hash"],
        unique=True,
        postgresql_where=sa.text("credential_hash IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_registrant_election_id_membership_key"),
        "registrant",
        ["election_id", "membership_key"],
        unique=False,
        postgresql_where=sa.text("membership_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_registrant_election_id_status_position"),
        "registrant",
        ["election_id", "status", "position"],
        unique=False,
    )
    op.create_index(op.f("ix_registrant_member_id"), "registrant", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_registrant_organisation_id"), "registrant", ["organisation_id"], unique=False
    )
    op.create_table(
        "registration_field",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "text",
                "number",
                "choice",
                name="registrationfieldtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column("pattern", sa.Text(), nullable=True),
        sa.Column("choices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_registration_field_election_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registration_field")),
    )
    op.create_index(
        op.f("ix_registration_field_election_id"),
        "registration_field",
        ["election_id"],
        unique=False,
    )
    op.create_table(
        "reminder",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_reminder_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_reminder_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminder")),
    )
    op.create_index(op.f("ix_reminder_election_id"), "reminder", ["election_id"], unique=False)
    op.create_index(
        op.f("ix_reminder_organisation_id"), "reminder", ["organisation_id"], unique=False
    )
    op.create_index(
        op.f("ix_reminder_send_at"),
        "reminder",
        ["send_at"],
        unique=False,
        postgresql_where=sa.text("recipient_count IS NULL"),
    )
    op.create_table(
        "server_key",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_private_key", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_server_key_election_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("election_id", name=op.f("pk_server_key")),
    )
    op.create_table(
        "sign_up",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("organisation_name", sa.Text(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum(
                "en",
                "fr",
                "es",
                "de",
                "it",
                "pt",
                "nl",
                "pl",
                name="locale",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_sign_up_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_sign_up")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_sign_up_token_hash")),
    )
    op.create_table(
        "write_in_alert",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_write_in_alert_election_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("election_id", "due_at", name=op.f("pk_write_in_alert")),
    )
    op.create_table(
        "amendment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "extension",
                "withdrawal",
                "cancellation",
                name="amendmentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "amended_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("office_id", sa.Uuid(), nullable=True),
        sa.Column("option_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_amendment_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["office.id"], name=op.f("fk_amendment_office_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_amendment")),
        sa.UniqueConstraint(
            "election_id", "position", name=op.f("uq_amendment_election_id_position")
        ),
        sa.UniqueConstraint(
            "office_id", "option_id", name=op.f("uq_amendment_office_id_option_id")
        ),
    )
    op.create_table(
        "ballot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_hash", sa.Text(collation="C"), nullable=False),
        sa.Column("encrypted_choices", sa.Text(), nullable=False),
        sa.Column("proofs", sa.LargeBinary(), nullable=False),
        sa.Column("cast_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["participation.election_id"],
            name=op.f("fk_ballot_election_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ballot")),
        sa.UniqueConstraint(
            "election_id", "receipt_hash", name=op.f("uq_ballot_election_id_receipt_hash")
        ),
    )
    op.create_index(
        op.f("ix_ballot_election_id_page_index"),
        "ballot",
        ["election_id", "page_index"],
        unique=False,
        postgresql_where=sa.text("page_index IS NOT NULL"),
    )
    op.create_table(
        "board_member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "package", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("package_account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sub_shares", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("key_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_nonce", sa.Uuid(), nullable=False),
        sa.Column("relayed_blob", sa.Text(), nullable=True),
        sa.Column("relay_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["board.election_id"],
            name=op.f("fk_board_member_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_board_member_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_board_member")),
        sa.UniqueConstraint("election_id", "email", name=op.f("uq_board_member_election_id_email")),
    )
    op.create_index(
        op.f("ix_board_member_organisation_id"), "board_member", ["organisation_id"], unique=False
    )
    op.create_table(
        "candidate",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("statement", sa.Text(), nullable=False),
        sa.Column("photo_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["office_id"], ["office.id"], name=op.f("fk_candidate_office_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_hash"],
            ["photo.hash"],
            name=op.f("fk_candidate_photo_hash"),
            ondelete="RESTRICT",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_candidate")),
    )
    op.create_index(op.f("ix_candidate_office_id"), "candidate", ["office_id"], unique=False)
    op.create_index(op.f("ix_candidate_photo_hash"), "candidate", ["photo_hash"], unique=False)
    op.create_table(
        "certificate",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("option_id", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("verify_code", sa.Text(), nullable=False),
        sa.Column(
            "issued_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election_record.election_id"],
            name=op.f("fk_certificate_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["office.id"], name=op.f("fk_certificate_office_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certificate")),
        sa.UniqueConstraint(
            "election_id",
            "office_id",
            "option_id",
            name=op.f("uq_certificate_election_id_office_id_option_id"),
        ),
        sa.UniqueConstraint("verify_code", name=op.f("uq_certificate_verify_code")),
    )
    op.create_table(
        "credential_change",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("registrant_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "resend",
                "address_change",
                "lost_code",
                name="credentialchangekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_credential_change_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["registrant_id"],
            ["registrant.id"],
            name=op.f("fk_credential_change_registrant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credential_change")),
    )
    op.create_index(
        op.f("ix_credential_change_election_id"), "credential_change", ["election_id"], unique=False
    )
    op.create_index(
        op.f("ix_credential_change_registrant_id"),
        "credential_change",
        ["registrant_id"],
        unique=False,
    )
    op.create_table(
        "notice",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=True),
        sa.Column("election_id", sa.Uuid(), nullable=True),
        sa.Column("registrant_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "email_verification",
                "account_exists",
                "password_reset",
                "password_changed",
                "invite",
                "credential",
                "rejection",
                "removal",
                "reminder",
                "result",
                "address_change",
                "lost_code",
                "board_reminder",
                "ceremony",
                "write_in_alert",
                "amendment",
                "test",
                name="noticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "replace(lower(translate(regexp_replace(normalize(recipient_name || ' ' || recipient, NFKD), '[̀-ͯ]', '', 'g'), 'łŁøØ’', 'lLoO''')), 'ß', 'ss')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "locale",
            sa.Enum(
                "en",
                "fr",
                "es",
                "de",
                "it",
                "pt",
                "nl",
                "pl",
                name="locale",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "delivered",
                "bounced",
                "failed",
                "cancelled",
                name="noticestatus",
                native_enum=False,
                length=32,
            ),
            server_default="queued",
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "address_not_found",
                "mailbox_full",
                "refused",
                "deferred",
                "server_unreachable",
                "internal_error",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("batch_index", sa.Integer(), server_default="0", nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("is_resend", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_resolved", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "needs_attention",
            sa.Boolean(),
            sa.Computed("status IN ('bounced', 'failed') AND NOT is_resolved", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["account.id"], name=op.f("fk_notice_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["election_id"], ["election.id"], name=op.f("fk_notice_election_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_notice_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["registrant_id"],
            ["registrant.id"],
            name=op.f("fk_notice_registrant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notice")),
    )
    op.create_index(op.f("ix_notice_account_id"), "notice", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_notice_batch_index_sequence"),
        "notice",
        ["batch_index", "sequence"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        op.f("ix_notice_election_id_needs_attention_sequence"),
        "notice",
        ["election_id", "needs_attention", "sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_notice_organisation_id"), "notice", ["organisation_id"], unique=False)
    op.create_index(op.f("ix_notice_registrant_id"), "notice", ["registrant_id"], unique=False)
    op.create_table(
        "partial_decryption",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("factors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election_record.election_id"],
            name=op.f("fk_partial_decryption_election_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("election_id", "account_id", name=op.f("pk_partial_decryption")),
    )
    op.create_table(
        "roll_page",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("credential_hashes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election_record.election_id"],
            name=op.f("fk_roll_page_election_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("election_id", "page_index", name=op.f("pk_roll_page")),
    )
    op.create_table(
        "tie_settlement",
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("elected_option_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("statement", sa.Text(), nullable=False),
        sa.Column(
            "settled_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election_record.election_id"],
            name=op.f("fk_tie_settlement_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["office_id"],
            ["office.id"],
            name=op.f("fk_tie_settlement_office_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("election_id", "office_id", name=op.f("pk_tie_settlement")),
    )
    op.create_table(
        "write_in",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("option_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="writeinstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["election_id"],
            ["election.id"],
            name=op.f("fk_write_in_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["office.id"], name=op.f("fk_write_in_office_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_write_in")),
        sa.UniqueConstraint("office_id", "option_id", name=op.f("uq_write_in_office_id_option_id")),
    )
    op.create_index(
        op.f("ix_write_in_election_id_status"), "write_in", ["election_id", "status"], unique=False
    )
