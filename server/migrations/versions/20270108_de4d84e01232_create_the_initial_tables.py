"""Create the initial tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "de4d84e01232"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "crash_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("error_type", sa.Text(), nullable=False),
        sa.Column("stack_frames", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crash_reports")),
    )
    op.create_index(
        op.f("ix_crash_reports_created_at"), "crash_reports", ["created_at"], unique=False
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("nickname_key", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "NONE", "INSTRUCTOR", "STUDENT", name="memberrole", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("subjects", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("subject_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("is_banned", sa.Boolean(), nullable=False),
        sa.Column("block_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("device_id", name=op.f("uq_members_device_id")),
        sa.UniqueConstraint("nickname_key", name=op.f("uq_members_nickname_key")),
    )
    op.create_index(
        op.f("ix_members_role_created_at_id"), "members", ["role", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_members_subject_keys"),
        "members",
        ["subject_keys"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "short_links",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("long_url", sa.Text(), nullable=False),
        sa.Column("long_url_hash", sa.LargeBinary(), nullable=False),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_short_links")),
        sa.UniqueConstraint("long_url_hash", name=op.f("uq_short_links_long_url_hash")),
    )
    op.create_table(
        "sites",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("idempotency_key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=True),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("is_taken_down", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_sites")),
        sa.UniqueConstraint("idempotency_key_hash", name=op.f("uq_sites_idempotency_key_hash")),
    )
    op.create_table(
        "attachments",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["members.id"], name=op.f("fk_attachments_owner_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_owner_id"), "attachments", ["owner_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["members.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["members.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "connect_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=True),
        sa.Column("instructor_id", sa.Uuid(), nullable=True),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "PENDING",
                "ACCEPTED",
                "DECLINED",
                "WITHDRAWN",
                name="connectrequeststatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("student_read_sequence", sa.Integer(), nullable=False),
        sa.Column("instructor_read_sequence", sa.Integer(), nullable=False),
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
            ["instructor_id"], ["members.id"], name=op.f("fk_connect_requests_instructor_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["members.id"], name=op.f("fk_connect_requests_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connect_requests")),
        sa.UniqueConstraint(
            "student_id", "instructor_id", name=op.f("uq_connect_requests_student_id_instructor_id")
        ),
    )
    op.create_index(
        op.f("ix_connect_requests_instructor_id"),
        "connect_requests",
        ["instructor_id"],
        unique=False,
    )
    op.create_table(
        "connect_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["connect_requests.id"],
            name=op.f("fk_connect_messages_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["members.id"],
            name=op.f("fk_connect_messages_sender_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connect_messages")),
        sa.UniqueConstraint(
            "request_id", "sequence", name=op.f("uq_connect_messages_request_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_connect_messages_request_id_created_at_id"),
        "connect_messages",
        ["request_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_connect_messages_sender_id"), "connect_messages", ["sender_id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("is_restored", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("reply_count", sa.Integer(), nullable=True),
        sa.Column("reply_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "locked_by",
            sa.Enum("AUTHOR", "OPERATOR", name="lockowner", native_enum=False, length=20),
            nullable=True,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', regexp_replace(normalize(title || ' ' || body, NFD),"
                r" '[\u0300-\u036f\u064b-\u0655]', '', 'g'))",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("topic_id", sa.Uuid(), nullable=True),
        sa.Column("attachment_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["attachment_key"], ["attachments.key"], name=op.f("fk_posts_attachment_key")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(
            ["topic_id"], ["posts.id"], name=op.f("fk_posts_topic_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("attachment_key", name=op.f("uq_posts_attachment_key")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_posts_kind_last_activity_at_id"),
        "posts",
        ["kind", "last_activity_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_posts_search_vector"),
        "posts",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_posts_topic_id_created_at_id"),
        "posts",
        ["topic_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "removal_notices",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_removal_notices_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", name=op.f("pk_removal_notices")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "num_nonnulls(post_id, member_id) = 1", name=op.f("ck_reports_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_reports_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["members.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "member_id", "reporter_id", name=op.f("uq_reports_member_id_reporter_id")
        ),
        sa.UniqueConstraint("post_id", "reporter_id", name=op.f("uq_reports_post_id_reporter_id")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_table("removal_notices")
    op.drop_index(op.f("ix_posts_topic_id_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_search_vector"), table_name="posts", postgresql_using="gin")
    op.drop_index(op.f("ix_posts_kind_last_activity_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_author_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_connect_messages_sender_id"), table_name="connect_messages")
    op.drop_index(
        op.f("ix_connect_messages_request_id_created_at_id"), table_name="connect_messages"
    )
    op.drop_table("connect_messages")
    op.drop_index(op.f("ix_connect_requests_instructor_id"), table_name="connect_requests")
    op.drop_table("connect_requests")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_attachments_owner_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_table("sites")
    op.drop_table("short_links")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_members_subject_keys"), table_name="members", postgresql_using="gin")
    op.drop_index(op.f("ix_members_role_created_at_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_crash_reports_created_at"), table_name="crash_reports")
    op.drop_table("crash_reports")
