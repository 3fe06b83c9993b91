from typing import Annotated

import typer

from mynah.cli_support import run_in_transaction
from mynah.shortener import service

commands = typer.Typer(help="Moderate short links.", no_args_is_help=True)


@commands.command("disable")
def disable_link(link: Annotated[str, typer.Argument(help="The short link or its code.")]) -> None:
    """Stop a link from redirecting, and refuse to shorten its address again."""
    code = link.rpartition("/")[2]
    run_in_transaction(lambda session: service.disable_link(session, code))
    typer.echo(f"Disabled link {code}.")
