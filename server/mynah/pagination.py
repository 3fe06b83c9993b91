"""Keyset pagination on a timestamp, with the row's ID as the tiebreaker."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from mynah.errors import InvalidRequestError
from mynah.schemas import RequestSchema, ResponseSchema, UtcDateTime

ItemT = TypeVar("ItemT")
SortColumns = tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]]

SORT_KEY_ADAPTER = TypeAdapter(tuple[UtcDateTime, UUID])


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


class PageResponse(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(SORT_KEY_ADAPTER.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return SORT_KEY_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except (ValueError, OverflowError) as error:
        raise InvalidRequestError("Check 'cursor': it must be a page's nextCursor.") from error


def sort_from_cursor(
    statement: Select[ItemT],
    cursor: str | None,
    sort_columns: SortColumns,
    *,
    is_ascending: bool = False,
) -> Select[ItemT]:
    if cursor:
        sort_key, cursor_key = tuple_(*sort_columns), decode_cursor(cursor)
        statement = statement.where(
            sort_key > cursor_key if is_ascending else sort_key < cursor_key
        )
    return statement.order_by(
        *(column.asc() if is_ascending else column.desc() for column in sort_columns)
    )


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    is_ascending: bool = False,
) -> Page[ItemT]:
    statement = sort_from_cursor(statement, query.cursor, sort_columns, is_ascending=is_ascending)
    rows = list(await session.scalars(statement.limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return Page(rows, None)
    items = rows[: query.limit]
    return Page(items, encode_cursor(*(getattr(items[-1], column.key) for column in sort_columns)))
