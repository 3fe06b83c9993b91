from dataclasses import dataclass, field
from uuid import UUID

from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.errors import InvalidCredentialsError
from mynah.members.models import Member

# A secret is 256 random bits, so more rounds would slow each request and add no protection.
SECRET_HASHER = CryptContext(schemes=["pbkdf2_sha256"], pbkdf2_sha256__rounds=1000)


@dataclass(frozen=True)
class Credentials:
    device_id: UUID
    secret: str = field(repr=False)


async def find_device_member(
    session: AsyncSession, credentials: Credentials, *, should_lock: bool
) -> Member | None:
    """Return the device's member, if any. Raise `InvalidCredentialsError` for a wrong secret."""
    statement = select(Member).where(Member.device_id == credentials.device_id)
    if should_lock:
        statement = statement.with_for_update(key_share=True)
    member = await session.scalar(statement)
    if member and not SECRET_HASHER.verify(credentials.secret, member.secret_hash):
        raise InvalidCredentialsError
    return member
