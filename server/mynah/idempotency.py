"""Rows with a client-generated ID, which make a repeated request return the first result."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.database import Model
from mynah.errors import IdConflictError

ModelT = TypeVar("ModelT", bound=Model)


async def find_existing_row(
    session: AsyncSession, model: type[ModelT], row_id: UUID | None, **owner_ids: UUID
) -> ModelT | None:
    """Return the row with `row_id` if its columns also match `owner_ids`."""
    if row_id is None:
        return None
    return (await session.scalars(select(model).filter_by(id=row_id, **owner_ids))).first()


async def insert_row(session: AsyncSession, row: Model) -> None:
    """Insert `row`, or raise `IdConflictError` if another owner's row has its ID."""
    session.add(row)
    try:
        await session.flush()
    except IntegrityError as error:
        raise IdConflictError from error
