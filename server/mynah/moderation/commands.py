from collections import defaultdict
from typing import Annotated
from uuid import UUID

import typer

from mynah.cli_support import run_in_transaction
from mynah.moderation import service
from mynah.moderation.formatting import format_reports

UndoOption = Annotated[bool, typer.Option("--undo", help="Reverse this command.")]

commands = typer.Typer(help="Moderate the forum and its members.", no_args_is_help=True)


@commands.command("reports")
def list_reports(
    limit: Annotated[int, typer.Option(min=1, help="Number of reports.")] = 100,
) -> None:
    """List the latest reports, grouped by post or member."""
    reports_by_target = defaultdict(list)
    for report in run_in_transaction(lambda session: service.list_reports(session, limit)):
        reports_by_target[report.post_id, report.member_id].append(report)
    typer.echo("\n\n".join(map(format_reports, reports_by_target.values())) or "No reports.")


@commands.command("restore")
def restore_post(post_id: UUID) -> None:
    """Show a post again. Further reports do not hide it."""
    run_in_transaction(lambda session: service.restore_post(session, post_id))
    typer.echo(f"Restored post {post_id}.")


@commands.command("remove")
def remove_post(post_id: UUID) -> None:
    """Hide a topic or reply."""
    run_in_transaction(lambda session: service.remove_post(session, post_id))
    typer.echo(f"Removed post {post_id}.")


@commands.command("lock")
def lock_topic(topic_id: UUID, undo: UndoOption = False) -> None:
    """Refuse replies to a topic. Its author cannot reopen it."""
    run_in_transaction(
        lambda session: service.set_topic_locked(session, topic_id, is_locked=not undo)
    )
    typer.echo(f"{'Unlocked' if undo else 'Locked'} topic {topic_id}.")


@commands.command("ban")
def ban_member(
    member: Annotated[str, typer.Argument(help="The member's ID or nickname.")],
    undo: UndoOption = False,
) -> None:
    """Refuse a member's writes, and withdraw the member's Connect requests."""
    run_in_transaction(
        lambda session: service.set_member_banned(session, member, is_banned=not undo)
    )
    typer.echo(f"{'Unbanned' if undo else 'Banned'} member {member}.")
