from typing import Annotated

import typer

from mynah.cli_support import escape_control_characters, run_in_transaction
from mynah.crash_reports import service
from mynah.crash_reports.models import CrashReport

commands = typer.Typer(help="Read the app's crash reports.", no_args_is_help=True)


def format_crash_report(report: CrashReport) -> str:
    heading = (
        f"{report.created_at:%Y-%m-%d %H:%M %Z} {report.error_type}"
        f" ({report.platform} {report.app_version})"
    )
    return "\n  ".join(map(escape_control_characters, [heading, *report.stack_frames]))


@commands.command("list")
def list_crash_reports(
    limit: Annotated[int, typer.Option(min=1, help="Number of reports.")] = 20,
) -> None:
    """List the latest crash reports with their stack frames."""
    reports = run_in_transaction(lambda session: service.list_crash_reports(session, limit))
    typer.echo("\n\n".join(map(format_crash_report, reports)) or "No crash reports.")
