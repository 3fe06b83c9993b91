"""ASGI applications on loopback ports, for tests that need a real socket."""

import asyncio
import os
import socket
import sys
from contextlib import AsyncExitStack, asynccontextmanager

import pytest
import uvicorn

from mynah.settings import SERVER_DIRECTORY


@asynccontextmanager
async def run_server(app, **config_options):
    config = uvicorn.Config(app, log_config=None, access_log=False, **config_options)
    config.load()
    server = uvicorn.Server(config)
    server.lifespan = config.lifespan_class(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        await server.startup([listener])
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            await server.shutdown()


@asynccontextmanager
async def run_server_process(environment):
    """Serve the API in a child process. The socket queues connections until it has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "--factory", "mynah.main:create_app"),
            f"--fd={listener.fileno()}",
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
        )
        origin = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        yield origin
    finally:
        process.terminate()
        await process.wait()


@pytest.fixture
async def start_server():
    """Serve an application until the test ends, and return its origin."""
    async with AsyncExitStack() as stack:
        yield lambda app, **options: stack.enter_async_context(run_server(app, **options))
