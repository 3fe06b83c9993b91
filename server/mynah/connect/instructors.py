from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.connect.schemas import InstructorQuery, SubjectResponse
from mynah.members.blocks import has_blocked
from mynah.members.models import Member, MemberRole
from mynah.members.names import get_comparison_key
from mynah.pagination import Page, fetch_page

MAX_SUBJECT_COUNT = 100


def is_available_instructor(viewer: Member) -> ColumnElement[bool]:
    return and_(
        Member.role == MemberRole.INSTRUCTOR,
        ~Member.is_banned,
        ~has_blocked(viewer.id, Member.id),
        ~has_blocked(Member.id, viewer.id),
    )


async def list_instructors(
    session: AsyncSession, viewer: Member, query: InstructorQuery
) -> Page[Member]:
    statement = select(Member).where(is_available_instructor(viewer))
    if query.subject:
        statement = statement.where(
            Member.subject_keys.contains([get_comparison_key(query.subject)])
        )
    return await fetch_page(session, statement, query, (Member.created_at, Member.id))


async def list_subjects(session: AsyncSession, viewer: Member) -> list[SubjectResponse]:
    """Return the most taught subjects, each in its most common spelling."""
    subjects = (
        select(
            func.unnest(Member.subjects).label("name"),
            func.unnest(Member.subject_keys).label("comparison_key"),
        )
        .where(is_available_instructor(viewer))
        .subquery()
    )
    rows = await session.execute(
        select(func.mode().within_group(subjects.c.name), func.count())
        .group_by(subjects.c.comparison_key)
        .order_by(func.count().desc(), subjects.c.comparison_key)
        .limit(MAX_SUBJECT_COUNT)
    )
    return [SubjectResponse(name=name, instructor_count=count) for name, count in rows]
