"""Engine processes. Unlike a thread, a process can be killed at a timeout and can crash alone."""

import asyncio
import json
import logging
import sys
from asyncio.subprocess import DEVNULL, PIPE, Process
from contextlib import suppress
from pathlib import Path

from mynah.settings import SERVER_DIRECTORY, Settings
from mynah.translation import errors

logger = logging.getLogger(__name__)

ENGINE_COMMAND = [sys.executable, "-m", "mynah.translation.engine"]
MAX_OUTPUT_LINE_BYTES = 1024**2


class EngineProcess:
    """Starts on first use, and again after a failure."""

    def __init__(self, command: list[str]) -> None:
        self._command = command
        self._process: Process | None = None

    async def translate_text(self, text: str, model_directories: list[Path]) -> str:
        if self._process is None or self._process.returncode is not None:
            # The engine's panic messages can quote the text, so stderr is discarded.
            self._process = await asyncio.create_subprocess_exec(
                *self._command,
                cwd=SERVER_DIRECTORY,
                stdin=PIPE,
                stdout=PIPE,
                stderr=DEVNULL,
                limit=MAX_OUTPUT_LINE_BYTES,
            )
        assert self._process.stdin
        assert self._process.stdout
        request = json.dumps([text, [str(path.absolute()) for path in model_directories]])
        try:
            self._process.stdin.write(f"{request}\n".encode())
            return str(json.loads(await self._process.stdout.readuntil()))
        except BaseException:
            # A process that kept running would give this output to the next request.
            await self.aclose()
            raise

    async def aclose(self) -> None:
        process, self._process = self._process, None
        if process:
            with suppress(ProcessLookupError):
                process.kill()
            await process.communicate()


class EnginePool:
    def __init__(self, settings: Settings, engine_command: list[str] = ENGINE_COMMAND) -> None:
        command = [*engine_command, str(settings.translation_model_cache_size)]
        self._timeout_seconds = settings.translation_timeout_seconds
        self._engines = [EngineProcess(command) for _ in range(settings.translation_process_count)]
        self._capacity = asyncio.Semaphore(len(self._engines) + settings.translation_queue_size)
        # The most recently used process is the likeliest to have the models loaded.
        self._idle_engines = asyncio.LifoQueue[EngineProcess]()
        for engine in self._engines:
            self._idle_engines.put_nowait(engine)

    async def translate_text(self, text: str, model_directories: list[Path]) -> str:
        if self._capacity.locked():
            raise errors.TranslationBusyError
        try:
            async with self._capacity, asyncio.timeout(self._timeout_seconds):
                engine = await self._idle_engines.get()
                try:
                    return await engine.translate_text(text, model_directories)
                finally:
                    self._idle_engines.put_nowait(engine)
        except TimeoutError as error:
            raise errors.TranslationTimeoutError from error
        except asyncio.IncompleteReadError as error:
            logger.error(
                "Engine process exited with models %s", [path.name for path in model_directories]
            )
            raise errors.TranslationFailedError from error

    async def aclose(self) -> None:
        for engine in self._engines:
            await engine.aclose()
