"""Query conditions with which other features apply blocks."""

from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists

from mynah.members.models import Block

MemberIdExpression = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def has_blocked(blocker_id: MemberIdExpression, blocked_id: MemberIdExpression) -> Exists:
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
