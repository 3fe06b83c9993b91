import asyncio
import sys
from contextlib import aclosing

import pytest

from mynah.translation import errors
from mynah.translation.engine_pool import EnginePool


def open_pool(settings, **overrides):
    pool_settings = settings.model_copy(update={"translation_process_count": 1, **overrides})
    return aclosing(EnginePool(pool_settings, [sys.executable, "-m", "tests.support.stub_engine"]))


async def test_request_beyond_queue_size_is_refused(settings):
    async with open_pool(settings, translation_queue_size=1) as pool:
        results = await asyncio.gather(
            *(pool.translate_text(text, []) for text in "abc"), return_exceptions=True
        )

    assert results[:2] == ["A", "B"]
    assert isinstance(results[2], errors.TranslationBusyError)


async def test_blocked_engine_times_out(settings):
    async with open_pool(settings, translation_timeout_seconds=0.1) as pool:
        with pytest.raises(errors.TranslationTimeoutError):
            await pool.translate_text("hang", [])


async def test_engine_is_replaced_after_interrupted_request(settings):
    async with open_pool(settings) as pool:
        with pytest.raises(TimeoutError):
            await asyncio.wait_for(pool.translate_text("hang", []), timeout=0.1)

        assert await pool.translate_text("next", []) == "NEXT"


async def test_engine_is_replaced_after_crash(settings):
    async with open_pool(settings) as pool:
        with pytest.raises(errors.TranslationFailedError):
            await pool.translate_text("crash", [])

        assert await pool.translate_text("next", []) == "NEXT"
