"""Add the aliases of registrants."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "registrant_alias",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("registrant_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["registrant_id"],
            ["registrant.id"],
            name=op.f("fk_registrant_alias_registrant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("email", "registrant_id", name=op.f("pk_registrant_alias")),
    )
    op.create_index(
        op.f("ix_registrant_alias_registrant_id"), "registrant_alias", ["registrant_id"]
    )
    # An `address_change` notice went to the address that a voter had before a correction.
    op.execute("""
        INSERT INTO registrant_alias (email, registrant_id)
        SELECT recipient, registrant_id FROM notice
        WHERE kind = 'address_change' AND registrant_id IS NOT NULL
        UNION
        SELECT member.email, registrant.id
        FROM registrant JOIN member ON member.id = registrant.member_id
        WHERE member.email <> registrant.email
    """)
