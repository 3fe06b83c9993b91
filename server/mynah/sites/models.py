from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mynah.database import InsertionTime, Model


class Site(Model):
    __tablename__ = "sites"

    code: Mapped[str] = mapped_column(primary_key=True)
    # Hashed, because whoever repeats the key receives the management token.
    idempotency_key_hash: Mapped[bytes] = mapped_column(unique=True)
    # Names the directory that is served. None while the site is unpublished.
    revision_id: Mapped[UUID | None]
    byte_count: Mapped[int] = mapped_column(default=0)
    is_taken_down: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[InsertionTime]
