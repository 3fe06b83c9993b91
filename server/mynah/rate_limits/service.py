"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hmac
import math
from http import HTTPStatus

from sqlalchemy import delete, func, text
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.database import create_database_engine
from mynah.errors import ApiError, ErrorCode
from mynah.rate_limits.models import RateLimitCounter
from mynah.rate_limits.policies import RateLimit
from mynah.settings import Settings

POOL_SIZE = 3
INCREMENT_COUNTER = text("""
    INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at)
    VALUES (:key, 1, now() + :window)
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > now()
            THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > now()
            THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING request_count, expires_at - now()
""")


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED

    def __init__(self, remaining_seconds: float) -> None:
        minute_count = math.ceil(remaining_seconds / 60)
        delay = f"{minute_count} minutes" if minute_count > 1 else "a minute"
        super().__init__(
            f"You are doing that too often. Try again in {delay}.",
            headers={"Retry-After": str(math.ceil(remaining_seconds))},
        )


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # Autocommit keeps the count of a request that rolls back. The pool is separate because
        # requests that each hold a connection would deadlock waiting for a second one.
        self._engine = create_database_engine(
            settings.database_url, pool_size=POOL_SIZE, isolation_level="AUTOCOMMIT"
        )

    async def count_request(self, limit: RateLimit, caller: str) -> None:
        """Count one request by `caller`, and raise `RateLimitedError` if it exceeds `limit`."""
        hash_key = self._settings.signing_key.get_secret_value().encode()
        key = hmac.digest(hash_key, f"{limit.name}:{caller}".encode(), "sha256")
        async with self._engine.connect() as connection:
            result = await connection.execute(
                INCREMENT_COUNTER, {"key": key, "window": limit.window}
            )
        request_count, remaining_time = result.one()
        if request_count > limit.max_request_count * self._settings.rate_limit_multiplier:
            raise RateLimitedError(remaining_time.total_seconds())

    async def aclose(self) -> None:
        await self._engine.dispose()


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < func.now()))
