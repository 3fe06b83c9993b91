"""The operator's commands: `python -m mynah --help`."""

import json
from typing import Annotated

import typer
import uvicorn

from mynah.cli_support import exit_on_database_error, load_settings
from mynah.database_setup import apply_migrations, create_missing_database
from mynah.logs import LOGGING_CONFIG
from mynah.main import DEFAULT_MAX_BODY_BYTES, create_api
from mynah.settings import SERVER_DIRECTORY, Settings

cli = typer.Typer(
    help="Run and administer the Mynah server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
    reload: Annotated[bool, typer.Option(help="Restart when the source changes.")] = False,
) -> None:
    """Serve the API."""
    settings = load_settings()
    typer.echo(f"Starting the API at http://{host}:{port}")
    uvicorn.run(
        "mynah.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        reload=reload,
        reload_dirs=[str(SERVER_DIRECTORY / "mynah")] if reload else None,
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=DEFAULT_MAX_BODY_BYTES,
        log_config=LOGGING_CONFIG,
        access_log=False,
    )


@cli.command("migrate")
def migrate_database(
    create: Annotated[bool, typer.Option(help="Create the database if it is missing.")] = False,
) -> None:
    """Apply the pending migrations to the database at DATABASE_URL."""
    database_url = load_settings().database_url
    with exit_on_database_error():
        if create:
            create_missing_database(database_url)
        apply_migrations(database_url)


@cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    # The document depends on no setting, so none is read or validated.
    api = create_api(Settings.model_construct())
    typer.echo(json.dumps(api.openapi(), indent=2))
