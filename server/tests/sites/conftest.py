import pytest

from tests.support.files import build_zip


@pytest.fixture
def publish_archive(client):
    return lambda archive, **options: client.post("/sites", files={"file": archive}, **options)


@pytest.fixture
async def site(publish_archive):
    archive = build_zip({"index.html": "<h1>Home</h1>", "assets/site.css": "h1 {}"})
    return (await publish_archive(archive)).raise_for_status().json()
