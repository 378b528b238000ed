"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "grant_receipts",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_grant_receipts")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "zh-Hans",
                "zh-Hant",
                "ko",
                "ja",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "zh-Hans",
                "zh-Hant",
                "ko",
                "ja",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("starter_granted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "credit_lots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "starter", "monthly", "adjustment", name="lotsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("remaining", sa.Integer(), nullable=False),
        sa.Column("granted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "remaining BETWEEN 0 AND amount", name=op.f("ck_credit_lots_remaining_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_credit_lots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_lots")),
    )
    op.create_index(
        "ix_credit_lots_unspent",
        "credit_lots",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("remaining > 0"),
    )
    op.create_index(
        op.f("ix_credit_lots_user_id_expires_at"),
        "credit_lots",
        ["user_id", "expires_at"],
        unique=False,
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_projects_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(
        op.f("ix_projects_user_id_updated_at_id"),
        "projects",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("purchase_token", sa.Text(), nullable=False),
        sa.Column("payment_id", sa.Text(), nullable=False),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("lite", "standard", "pro", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "interval",
            sa.Enum("month", "year", name="billinginterval", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "past_due",
                "cancelled",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "renewal_tier",
            sa.Enum("lite", "standard", "pro", name="tier", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "renewal_interval",
            sa.Enum("month", "year", name="billinginterval", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("anniversary_index", sa.Integer(), nullable=False),
        sa.Column("next_grant_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_verification_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "purchase_id", name=op.f("uq_subscriptions_store_purchase_id")
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_next_verification_at"),
        "subscriptions",
        ["next_verification_at"],
        unique=False,
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "image", "pdf", "docx", "txt", name="attachmentkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "zh-Hans",
                "zh-Hant",
                "ko",
                "ja",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "ready",
                "failed",
                name="attachmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_code",
            sa.Enum(
                "password_protected",
                "file_damaged",
                "no_text",
                "unknown_encoding",
                "too_many_pages",
                "too_many_scanned_pages",
                "too_much_text",
                "image_too_large",
                "unpacked_too_large",
                "file_too_complex",
                "extraction_timeout",
                "extraction_interrupted",
                name="extractionfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("extracted_text", sa.Text(), nullable=True),
        sa.Column("character_count", sa.Integer(), nullable=False),
        sa.Column("is_drawing", sa.Boolean(), nullable=False),
        sa.Column("preview", sa.LargeBinary(), nullable=True),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_attachments_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_attachments_storage_key")),
    )
    op.create_index(
        op.f("ix_attachments_lease_expires_at"), "attachments", ["lease_expires_at"], unique=False
    )
    op.create_index(op.f("ix_attachments_project_id"), "attachments", ["project_id"], unique=False)
    op.create_table(
        "runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tool",
            sa.Enum(
                "drafting",
                "discovery",
                "strategy",
                "mock_exam",
                "fto",
                "translation",
                name="tool",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "input_json", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("attachment_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "output_language",
            sa.Enum(
                "en",
                "zh-Hans",
                "zh-Hant",
                "ko",
                "ja",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source_language",
            sa.Enum(
                "en",
                "zh-Hans",
                "zh-Hant",
                "ko",
                "ja",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column("model_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "done",
                "failed",
                name="runstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "progress", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "output_json", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "error",
            sa.Enum(
                "timeout",
                "interrupted",
                "provider_unavailable",
                "provider_quota_exceeded",
                "provider_rejected",
                "input_too_long",
                "model_refused",
                "output_truncated",
                "invalid_output",
                "internal_error",
                name="failurecode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_runs_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_runs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_runs")),
    )
    op.create_index(
        op.f("ix_runs_project_id_created_at_id"),
        "runs",
        ["project_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_runs_unfinished",
        "runs",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(op.f("ix_runs_user_id"), "runs", ["user_id"], unique=False)
    op.create_table(
        "credit_allocations",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("lot_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lot_id"],
            ["credit_lots.id"],
            name=op.f("fk_credit_allocations_lot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_credit_allocations_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("run_id", "lot_id", name=op.f("pk_credit_allocations")),
    )
    op.create_index(
        op.f("ix_credit_allocations_lot_id"), "credit_allocations", ["lot_id"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column(
            "body", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("disclosure", sa.Text(), nullable=False),
        sa.Column("dismissed_finding_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision_number", sa.Integer(), nullable=False),
        sa.Column(
            "revision_kind",
            sa.Enum(
                "original",
                "text",
                "insertion",
                "move",
                "deletion",
                "term_replacement",
                "rewrite",
                "restore",
                "undo",
                name="revisionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_documents_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("run_id", name=op.f("uq_documents_run_id")),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "grant",
                "reserve",
                "capture",
                "refund",
                "expire",
                name="ledgerreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "tool",
            sa.Enum(
                "drafting",
                "discovery",
                "strategy",
                "mock_exam",
                "fto",
                "translation",
                name="tool",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "lot_source",
            sa.Enum(
                "starter", "monthly", "adjustment", name="lotsource", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "tier",
            sa.Enum("lite", "standard", "pro", name="tier", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_ledger_entries_run_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ledger_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(op.f("ix_ledger_entries_run_id"), "ledger_entries", ["run_id"], unique=False)
    op.create_index(
        op.f("ix_ledger_entries_user_id_created_at_id"),
        "ledger_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_ledger_entries_one_settlement_per_run",
        "ledger_entries",
        ["run_id"],
        unique=True,
        postgresql_where=sa.text("reason IN ('capture', 'refund')"),
    )
    op.create_table(
        "stored_files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["attachments.id"],
            name=op.f("fk_stored_files_attachment_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_stored_files")),
    )
    op.create_index(
        op.f("ix_stored_files_attachment_id"), "stored_files", ["attachment_id"], unique=False
    )
    op.create_table(
        "document_requests",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("revision_number", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_requests_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "request_id", name=op.f("pk_document_requests")),
    )
    op.create_table(
        "document_revisions",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "original",
                "text",
                "insertion",
                "move",
                "deletion",
                "term_replacement",
                "rewrite",
                "restore",
                "undo",
                name="revisionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "body", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_revisions_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "number", name=op.f("pk_document_revisions")),
    )
    op.create_table(
        "document_rewrites",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "suggestion", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_rewrites_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "id", name=op.f("pk_document_rewrites")),
    )


def downgrade() -> None:
    op.drop_table("document_rewrites")
    op.drop_table("document_revisions")
    op.drop_table("document_requests")
    op.drop_index(op.f("ix_stored_files_attachment_id"), table_name="stored_files")
    op.drop_table("stored_files")
    op.drop_index(
        "uq_ledger_entries_one_settlement_per_run",
        table_name="ledger_entries",
        postgresql_where=sa.text("reason IN ('capture', 'refund')"),
    )
    op.drop_index(op.f("ix_ledger_entries_user_id_created_at_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_run_id"), table_name="ledger_entries")
    op.drop_table("ledger_entries")
    op.drop_table("documents")
    op.drop_index(op.f("ix_credit_allocations_lot_id"), table_name="credit_allocations")
    op.drop_table("credit_allocations")
    op.drop_index(op.f("ix_runs_user_id"), table_name="runs")
    op.drop_index(
        "ix_runs_unfinished", table_name="runs", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_index(op.f("ix_runs_project_id_created_at_id"), table_name="runs")
    op.drop_table("runs")
    op.drop_index(op.f("ix_attachments_project_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_lease_expires_at"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_verification_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_projects_user_id_updated_at_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_credit_lots_user_id_expires_at"), table_name="credit_lots")
    op.drop_index(
        "ix_credit_lots_unspent",
        table_name="credit_lots",
        postgresql_where=sa.text("remaining > 0"),
    )
    op.drop_table("credit_lots")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("grant_receipts")
