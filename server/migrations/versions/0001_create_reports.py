"""Create the reports table"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("crop_image", sa.LargeBinary(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("dictionary_version", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_reports_created_at", "reports", ["created_at"])
    # A JPEG is already compressed; EXTERNAL skips PostgreSQL's attempt to compress it again.
    op.execute("ALTER TABLE reports ALTER COLUMN crop_image SET STORAGE EXTERNAL")


def downgrade() -> None:
    op.drop_table("reports")
