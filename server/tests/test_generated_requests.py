"""Requests generated from openapi.json. An unhandled exception in a route fails the test."""

import asyncio
import json
import re
from urllib.parse import quote

import hypothesis
import pytest
import schemathesis

from mynah.main import create_api, wrap_in_middleware
from mynah.settings import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
# Deletions run last, and the member's own very last, so that the others find their resources.
OPERATIONS = sorted(
    ((method, path) for path, operations in DOCUMENT["paths"].items() for method in operations),
    key=lambda operation: (operation[0] in ("put", "delete"), operation[1] == "/members/me"),
)
MALFORMED_STRINGS = ["", "abc\0def", "abc\ud83ddef", "'\\%_:*", "\ufdfa" * 20, "9" * 5000]
MALFORMED_VALUES = [*MALFORMED_STRINGS, None, -1, 2**64, float("nan"), ["\0"], [{"text": "\0"}]]
# Valid values for the required fields that a plain word does not satisfy.
VALID_VALUES = {"longUrl": "https://example.com", "stackFrames": [], "source": "auto"}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"rate_limit_multiplier": 1000})


@pytest.fixture
async def valid_values(student, instructor, accepted_request_id):
    topic_id = await student.create_topic()
    return VALID_VALUES | {
        "addr": "8.8.8.8",
        "instructorId": instructor.id,
        "memberId": instructor.id,
        "postId": await instructor.create_reply(topic_id),
        "requestId": accepted_request_id,
        "topicId": topic_id,
    }


def get_body_schema(operation):
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    match = re.search(r"schemas/(\w+)", json.dumps(content))
    return DOCUMENT["components"]["schemas"][match[1]] if match else {"properties": {}}


def generate_malformed_requests(template, operation, valid_values):
    """Yield `(url, body)` pairs in which one field is malformed and the others are valid."""
    schema = get_body_schema(operation)
    url = template.format(**valid_values)
    body = {
        name: valid_values.get(name, schema["properties"][name].get("enum", ["example"])[0])
        for name in schema.get("required", [])
    }
    for name in schema["properties"]:
        yield from ((url, body | {name: value}) for value in MALFORMED_VALUES)
    for parameter in operation.get("parameters", []):
        for value in (quote(text, errors="surrogatepass") for text in MALFORMED_STRINGS):
            if parameter["in"] == "path":
                yield template.format(**valid_values | {parameter["name"]: value}), body
            if parameter["in"] == "query":
                yield f"{url}?{parameter['name']}={value}", body


async def test_malformed_field_causes_no_internal_error(client, student, valid_values):
    headers = student.headers | {"Content-Type": "application/json"}
    statuses = set()

    for method, template in OPERATIONS:
        operation = DOCUMENT["paths"][template][method]
        for url, body in generate_malformed_requests(template, operation, valid_values):
            response = await client.request(method, url, content=json.dumps(body), headers=headers)
            statuses.add(response.status_code)

    assert statuses >= {200, 201, 204, 422}
    assert 500 not in statuses


async def test_every_operation_refuses_oversized_body(student, valid_values):
    content = bytes(21 * 1024**2)

    responses = [
        await student.send_request(method, template.format(**valid_values), content=content)
        for method, template in OPERATIONS
    ]

    assert {response.status_code for response in responses} == {413}


async def test_responses_to_generated_requests_match_document(settings, start_server, student):
    origin = await start_server(wrap_in_middleware(create_api(settings)))
    schema = schemathesis.openapi.from_dict(DOCUMENT)

    def check_operation(method, template):
        @hypothesis.settings(
            max_examples=5,
            derandomize=True,
            deadline=None,
            suppress_health_check=list(hypothesis.HealthCheck),
        )
        @hypothesis.given(schema[template][method].as_strategy())
        def check_case(case):
            response = case.call(base_url=origin, headers=student.headers)
            assert response.status_code != 500
            case.operation.validate_response(response)

        check_case()

    for method, template in OPERATIONS:
        await asyncio.to_thread(check_operation, method, template)
