"""Assembles the application from the features' routers."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.types import ASGIApp

from mynah.database import create_database_engine
from mynah.error_handling import BodyLimitResponseMiddleware, register_error_handlers
from mynah.errors import ErrorResponse
from mynah.health.router import router as health_router
from mynah.logs import RequestLogMiddleware
from mynah.settings import Settings

# An upload route overrides this with its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 1024**2

ROUTERS = [
    health_router,
]


@asynccontextmanager
async def manage_resources(api: FastAPI) -> AsyncIterator[None]:
    """Hold the resources that a worker's requests share, from start-up to shutdown."""
    settings: Settings = api.state.settings
    engine = create_database_engine(settings.database_url)
    api.state.session_factory = async_sessionmaker(engine, expire_on_commit=False)
    yield
    await engine.dispose()


def get_operation_id(route: APIRoute) -> str:
    """Name an operation after its function: `get_health` is `getHealth` in the app."""
    return to_camel(route.name)


def create_api(settings: Settings) -> FastAPI:
    api = FastAPI(
        title="Mynah API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Refusal"}},
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        # The documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        # Telemetry records full URLs and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    api.state.settings = settings
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def wrap_in_middleware(api: FastAPI) -> ASGIApp:
    """Wrap `api` from outside, since `add_middleware` would miss its 413 and 500 responses."""
    app = CORSMiddleware(
        BodyLimitResponseMiddleware(api),
        allow_origins=api.state.settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return RequestLogMiddleware(app)


def create_app() -> ASGIApp:
    """Create the application that each uvicorn worker serves."""
    return wrap_in_middleware(create_api(Settings()))
