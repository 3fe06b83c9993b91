from typing import Annotated

import typer

from mynah.cli_support import load_settings, run_in_transaction
from mynah.sites import service

commands = typer.Typer(help="Moderate published sites.", no_args_is_help=True)


@commands.command("take-down")
def take_down_site(
    site: Annotated[
        str, typer.Argument(help="The site's code, or the address of any of its pages.")
    ],
) -> None:
    """Delete a site's files and refuse to publish at its address again."""
    code = site.split("/sites/", 1)[-1].split("/")[0]
    run_in_transaction(lambda session: service.take_down_site(session, load_settings(), code))
    typer.echo(f"Took down site {code}.")
