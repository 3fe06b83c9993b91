import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import Field

from mynah.errors import NotFoundError
from mynah.main import wrap_in_middleware
from mynah.schemas import RequestSchema

JSON_HEADERS = {"Content-Type": "application/json"}


class NoteRequest(RequestSchema):
    note_title: str = Field(min_length=3)
    tags: list[str] = Field(default_factory=list)


@pytest.fixture(autouse=True)
def add_routes(api):
    @api.post("/notes", status_code=204)
    async def create_note(note: NoteRequest):
        pass

    @api.get("/refusal")
    async def raise_refusal():
        raise NotFoundError("That note was deleted.")

    @api.get("/failure")
    async def raise_unexpected_error():
        raise RuntimeError("internal detail")


async def test_refusal_responds_with_its_code_and_message(client):
    response = await client.get("/refusal")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "That note was deleted."}


async def test_unknown_path_is_not_found(client):
    response = await client.get("/unknown/path")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_unsupported_method_is_refused_with_allowed_methods(client):
    response = await client.delete("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


async def test_validation_error_names_the_field(client):
    response = await client.post("/notes", json={"noteTitle": "ab"})

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_request",
        "message": "Check 'noteTitle': String should have at least 3 characters.",
    }


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"noteTitle": ', id="truncated"),
        pytest.param(b'{"noteTitle": "\xff\xfe\xfd"}', id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(rb'{"noteTitle": "abc\u0000"}', id="NUL"),
        pytest.param(rb'{"noteTitle": "abc", "tags": ["\ud83d"]}', id="unpaired surrogate"),
    ],
)
async def test_malformed_body_is_an_invalid_request(client, content):
    response = await client.post("/notes", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_surrogate_pair_is_accepted(client):
    content = rb'{"noteTitle": "abc\ud83d\ude00"}'

    response = await client.post("/notes", content=content, headers=JSON_HEADERS)

    assert response.status_code == 204


@pytest.fixture
async def failure_response(api):
    transport = ASGITransport(wrap_in_middleware(api), raise_app_exceptions=False)
    async with AsyncClient(transport=transport) as client:
        return await client.get("http://api.test/failure")


def test_unexpected_error_reveals_no_detail(failure_response):
    assert failure_response.status_code == 500
    assert failure_response.json() == {
        "code": "internal_error",
        "message": "Something went wrong on our side. Try again.",
    }


def test_unexpected_error_announces_connection_close(failure_response):
    assert failure_response.headers["Connection"] == "close"


@pytest.mark.parametrize("path", ["/s/missing", "/sites/missing/"])
async def test_browser_gets_a_page_for_a_missing_link_or_site(client, path):
    response = await client.get(path, headers={"Accept": "text/html,*/*"})

    assert response.status_code == 404
    assert "<h1>This page is not available</h1>" in response.text
