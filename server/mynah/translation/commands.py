import sys
from pathlib import Path
from typing import Annotated

import httpx
import typer

from mynah.cli_support import load_settings
from mynah.media import MEGABYTE
from mynah.translation import download
from mynah.translation.languages import LANGUAGES, PIVOT_LANGUAGE, get_model_names

DOWNLOADABLE_LANGUAGES = sorted(LANGUAGES.keys() - {PIVOT_LANGUAGE})

commands = typer.Typer(help="Manage the translation models.", no_args_is_help=True)


def install_with_progress(
    client: httpx.Client, files: list[download.ModelFile], output_directory: Path
) -> None:
    if output_directory.exists():
        typer.echo(f"{output_directory.name} is already installed.")
        return
    byte_count = sum(file.size for file in files)
    label = f"{output_directory.name} ({byte_count / MEGABYTE:.0f} MB)"
    try:
        with typer.progressbar(length=byte_count, label=label) as progress_bar:
            download.install_model(client, files, output_directory, progress_bar.update)
    except (httpx.HTTPError, OSError, download.HashMismatchError) as error:
        sys.exit(f"Failed to install {output_directory.name}: {error}")


@commands.command("download")
def download_models(
    languages: Annotated[
        list[str], typer.Argument(help='Language codes such as "es fr", or "all" (2.5 GB).')
    ],
    catalog: Annotated[
        Path, typer.Option(exists=True, help="List of model files.", show_default=False)
    ] = download.CATALOG_PATH,
) -> None:
    """Download each language's models, to and from English, into TRANSLATION_MODEL_DIRECTORY."""
    codes = DOWNLOADABLE_LANGUAGES if languages == ["all"] else languages
    if unknown_codes := sorted(set(codes) - LANGUAGES.keys()):
        sys.exit(
            f"Unknown language {unknown_codes[0]!r}. Expected: {' '.join(DOWNLOADABLE_LANGUAGES)}"
        )
    settings = load_settings()
    files_by_model_name = download.load_catalog(catalog)
    with httpx.Client(
        base_url=str(settings.translation_download_url), follow_redirects=True, timeout=60
    ) as client:
        for code in codes:
            for name in get_model_names(source=code, target=code):
                install_with_progress(
                    client, files_by_model_name[name], settings.translation_model_directory / name
                )
