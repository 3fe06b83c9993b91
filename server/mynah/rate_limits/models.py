from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from mynah.database import Model


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"
    # Counting waits for no disk write. A database crash only resets the counters.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    # A keyed hash, so that the table holds no caller address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
