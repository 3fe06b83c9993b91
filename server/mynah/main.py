"""Assembles the application from the features' routers."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, nullcontext

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from mynah.attachments.router import router as attachments_router
from mynah.chat.router import router as chat_router
from mynah.chat.service import ChatModelClient
from mynah.connect.router import router as connect_router
from mynah.crash_reports.router import router as crash_reports_router
from mynah.database import open_session_factory
from mynah.error_handling import BodyLimitResponseMiddleware, register_error_handlers
from mynah.errors import ErrorResponse
from mynah.events.router import router as events_router
from mynah.events.service import EventListener
from mynah.forum.router import router as forum_router
from mynah.health.router import router as health_router
from mynah.ip_lookup.router import router as ip_lookup_router
from mynah.logs import RequestLogMiddleware
from mynah.media import MEGABYTE
from mynah.members.router import router as members_router
from mynah.moderation.router import router as moderation_router
from mynah.rate_limits.service import RateLimiter
from mynah.settings import Settings
from mynah.shortener.router import router as shortener_router
from mynah.sites.router import router as sites_router
from mynah.translation.engine_pool import EnginePool
from mynah.translation.router import router as translation_router

# An upload route overrides this with its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = MEGABYTE
GZIP_LEVEL = 5

ROUTERS = [
    attachments_router,
    chat_router,
    connect_router,
    crash_reports_router,
    events_router,
    forum_router,
    health_router,
    ip_lookup_router,
    members_router,
    moderation_router,
    shortener_router,
    sites_router,
    translation_router,
]


@asynccontextmanager
async def manage_resources(api: FastAPI) -> AsyncIterator[None]:
    """Hold the resources that a worker's requests share, from start-up to shutdown."""
    settings: Settings = api.state.settings
    chat_model = aclosing(ChatModelClient(settings)) if settings.chat_model_url else nullcontext()
    async with (
        open_session_factory(settings.database_url) as api.state.session_factory,
        aclosing(RateLimiter(settings)) as api.state.rate_limiter,
        aclosing(EventListener(settings.database_url)) as api.state.event_listener,
        aclosing(EnginePool(settings)) as api.state.engine_pool,
        chat_model as api.state.chat_model,
    ):
        yield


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
    return RequestLogMiddleware(GZipMiddleware(app, compresslevel=GZIP_LEVEL))


def create_app() -> ASGIApp:
    """Create the application that each uvicorn worker serves."""
    return wrap_in_middleware(create_api(Settings()))
