from sqlalchemy.orm import Mapped, mapped_column

from mynah.database import InsertionTime, Model


class ShortLink(Model):
    __tablename__ = "short_links"

    code: Mapped[str] = mapped_column(primary_key=True)
    long_url: Mapped[str]
    # A B-tree entry is too small for `long_url` itself.
    long_url_hash: Mapped[bytes] = mapped_column(unique=True)
    is_disabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[InsertionTime]
