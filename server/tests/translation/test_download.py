import hashlib
import json

import pytest
from fastapi.staticfiles import StaticFiles

from mynah.translation.download import CATALOG_PATH, load_catalog
from mynah.translation.languages import LANGUAGES, get_model_names

CONTENT = b"weights"


@pytest.fixture
def mirror_directory(tmp_path):
    """Holds one small file for each model, and a catalog of those files."""
    directory = tmp_path / "mirror"
    directory.mkdir()
    file = {
        "name": "model.bin",
        "sha256": hashlib.sha256(CONTENT).hexdigest(),
        "size": len(CONTENT),
    }
    catalog = {name: [file | {"location": name}] for name in load_catalog(CATALOG_PATH)}
    (directory / "catalog.json").write_text(json.dumps(catalog))
    for name in catalog:
        (directory / name).write_bytes(CONTENT)
    return directory


@pytest.fixture
async def download_languages(run_command, start_server, mirror_directory):
    origin = await start_server(StaticFiles(directory=mirror_directory), lifespan="off")
    arguments = ["translation", "download", f"--catalog={mirror_directory}/catalog.json"]
    return lambda *codes: run_command(
        *arguments, *codes, TRANSLATION_DOWNLOAD_URL=origin, NO_PROXY="*"
    )


async def list_installed_languages(client):
    languages = (await client.get("/languages")).json()["items"]
    return [
        language["code"]
        for language in languages
        if language["isSourceInstalled"] and language["isTargetInstalled"]
    ]


def test_catalog_has_both_directions_of_every_language():
    expected_names = {name for code in LANGUAGES for name in get_model_names(code, code)}

    assert load_catalog(CATALOG_PATH).keys() == expected_names


async def test_installs_named_languages(client, download_languages):
    await download_languages("es", "zh-Hans")

    assert await list_installed_languages(client) == ["zh-Hans", "en", "es"]


async def test_installs_all_languages(client, download_languages):
    await download_languages("all")

    assert len(await list_installed_languages(client)) == 48


async def test_file_with_wrong_hash_is_not_installed(client, download_languages, mirror_directory):
    (mirror_directory / "es-en").write_bytes(b"altered")

    result = await download_languages("es")

    assert "does not have the expected SHA-256" in result.output
    assert await list_installed_languages(client) == []


async def test_retry_downloads_only_missing_models(client, download_languages, mirror_directory):
    (mirror_directory / "en-es").unlink()
    await download_languages("es")
    (mirror_directory / "es-en").rename(mirror_directory / "en-es")

    await download_languages("es")

    assert await list_installed_languages(client) == ["en", "es"]


async def test_unknown_language_is_named(download_languages):
    result = await download_languages("es", "xx")

    assert result.output.startswith("Unknown language 'xx'")
