import pytest
from fastapi import Request, UploadFile

MEGABYTE = 1024**2
EXPECTED_REFUSAL = {
    "code": "request_too_large",
    "message": "That is too large to send. The limit is 1 MB.",
}


@pytest.fixture(autouse=True)
def add_routes(api):
    @api.post("/bodies")
    async def count_body_bytes(request: Request):
        return len(await request.body())

    @api.post("/uploads", max_body_size=3 * MEGABYTE)
    async def count_file_bytes(file: UploadFile):
        return file.size


async def test_accepts_body_at_limit(client):
    response = await client.post("/bodies", content=bytes(MEGABYTE))

    assert response.json() == MEGABYTE


async def test_refuses_declared_length_over_limit(client):
    response = await client.post("/bodies", content=bytes(MEGABYTE + 1))

    assert (response.status_code, response.json()) == (413, EXPECTED_REFUSAL)


async def test_refuses_streamed_body_over_limit(client):
    async def generate_chunks():
        yield bytes(MEGABYTE)
        yield bytes(1)

    response = await client.post("/bodies", content=generate_chunks())

    assert (response.status_code, response.json()) == (413, EXPECTED_REFUSAL)


async def test_route_limit_overrides_default(client):
    response = await client.post("/uploads", files={"file": bytes(2 * MEGABYTE)})

    assert response.json() == 2 * MEGABYTE


async def test_refusal_names_route_limit(client):
    response = await client.post("/uploads", files={"file": bytes(4 * MEGABYTE)})

    assert response.json()["message"] == "That is too large to send. The limit is 3 MB."
