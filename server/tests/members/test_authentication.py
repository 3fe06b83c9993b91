import re
from uuid import uuid4

import pytest

ANONYMOUS_TAGS = {"chat", "crash-reports", "health", "ip", "shortener", "sites", "translation"}


@pytest.fixture
def list_operations_without_refusal(api, client):
    """Call every community operation, and return the IDs of those that omit the refusal."""

    async def list_operations(headers, expected_code):
        operation_ids = set()
        for template, operations in api.openapi()["paths"].items():
            path = re.sub(r"\{\w+\}", str(uuid4()), template)
            for method, operation in operations.items():
                if ANONYMOUS_TAGS.isdisjoint(operation["tags"]):
                    response = await client.request(
                        method, path, headers=headers, json={"nickname": "Other"}
                    )
                    if f'"code":"{expected_code}"' not in response.text:
                        operation_ids.add(operation["operationId"])
        return operation_ids

    return list_operations


async def test_every_route_refuses_wrong_secret(list_operations_without_refusal, author):
    headers = author.headers | {"X-Device-Secret": "0" * 64}

    assert await list_operations_without_refusal(headers, "invalid_credentials") == set()


async def test_only_reading_the_forum_needs_no_credentials(list_operations_without_refusal):
    operation_ids = await list_operations_without_refusal({}, "invalid_credentials")

    assert operation_ids == {"listTopics", "getTopic", "listReplies"}
