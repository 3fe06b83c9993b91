"""Installs Mozilla's Firefox Translations models (MPL-2.0), which catalog.json lists."""

import hashlib
from collections.abc import Callable
from pathlib import Path

import httpx
from pydantic import BaseModel, TypeAdapter

CATALOG_PATH = Path(__file__).with_name("catalog.json")

ProgressCallback = Callable[[int], None]


class ModelFile(BaseModel):
    name: str
    location: str
    sha256: str
    size: int


class HashMismatchError(Exception):
    pass


def load_catalog(path: Path) -> dict[str, list[ModelFile]]:
    """Return each model's files by the model's name."""
    return TypeAdapter(dict[str, list[ModelFile]]).validate_json(path.read_bytes())


def has_expected_hash(path: Path, file: ModelFile) -> bool:
    return path.exists() and hashlib.sha256(path.read_bytes()).hexdigest() == file.sha256


def download_file(
    client: httpx.Client, file: ModelFile, path: Path, report_progress: ProgressCallback
) -> None:
    with client.stream("GET", file.location) as response, path.open("wb") as output:
        for chunk in response.raise_for_status().iter_bytes():
            report_progress(output.write(chunk))
            if output.tell() > file.size:
                break
    if not has_expected_hash(path, file):
        path.unlink()
        raise HashMismatchError(f"{file.name} does not have the expected SHA-256 {file.sha256}")


def install_model(
    client: httpx.Client,
    files: list[ModelFile],
    output_directory: Path,
    report_progress: ProgressCallback,
) -> None:
    """Create `output_directory` once every file is verified. A retry keeps the verified files."""
    staging_directory = output_directory.with_suffix(".partial")
    staging_directory.mkdir(parents=True, exist_ok=True)
    for file in files:
        path = staging_directory / file.name
        if has_expected_hash(path, file):
            report_progress(file.size)
        else:
            download_file(client, file, path, report_progress)
    staging_directory.rename(output_directory)
