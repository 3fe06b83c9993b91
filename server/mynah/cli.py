"""The operator's commands: `python -m mynah --help`."""

import json
import logging.config
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from mynah.cli_support import exit_on_database_error, load_settings
from mynah.crash_reports.commands import commands as crash_report_commands
from mynah.database_setup import apply_migrations, create_missing_database
from mynah.jobs import create_celery
from mynah.logs import LOGGING_CONFIG
from mynah.main import DEFAULT_MAX_BODY_BYTES, create_api
from mynah.moderation.commands import commands as moderation_commands
from mynah.settings import SERVER_DIRECTORY, Settings
from mynah.shortener.commands import commands as link_commands
from mynah.sites.commands import commands as site_commands
from mynah.translation.commands import commands as translation_commands
from mynah.translation.service import list_languages

MODEL_DOWNLOAD_HINT = (
    "Translate has no language models. To add some, run in server/:"
    " .venv/bin/python -m mynah translation download es fr ar"
)

cli = typer.Typer(
    help="Run and administer the Mynah server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
cli.add_typer(moderation_commands, name="moderation")
cli.add_typer(site_commands, name="sites")
cli.add_typer(link_commands, name="links")
cli.add_typer(translation_commands, name="translation")
cli.add_typer(crash_report_commands, name="crash-reports")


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
    languages = list_languages(settings.translation_model_directory)
    if not any(language.is_source_installed for language in languages):
        typer.echo(MODEL_DOWNLOAD_HINT)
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


@cli.command("worker")
def run_job_worker() -> None:
    """Run the background jobs: mail to the operator and the hourly clean-up."""
    logging.config.dictConfig(LOGGING_CONFIG)
    celery = create_celery(load_settings())
    typer.echo("Starting the job worker")
    with TemporaryDirectory() as schedule_directory:
        celery.worker_main(
            [
                "--quiet",
                "worker",
                "--pool=solo",
                "--beat",
                f"--schedule={schedule_directory}/schedule",
            ]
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
