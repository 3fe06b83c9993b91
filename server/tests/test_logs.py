import logging
import re
import sys

import pytest

from mynah.logs import RedactingFormatter

USER_TEXT = "my private message"


@pytest.mark.parametrize(
    ("path", "expected_prefix"),
    [
        ("/notes/private?token=secret", "GET /notes/{title} 200"),
        ("/unknown/private", "GET (no route) 404"),
    ],
)
async def test_request_log_holds_route_template_in_place_of_path(
    api, client, caplog, path, expected_prefix
):
    @api.get("/notes/{title}")
    async def get_note(title: str):
        return title

    with caplog.at_level(logging.INFO, logger="mynah"):
        await client.get(path)

    [message] = caplog.messages
    assert re.fullmatch(rf"{re.escape(expected_prefix)} [\d.]+ ms", message)


@pytest.fixture
def exception_log():
    try:
        try:
            int(USER_TEXT)
        except ValueError as cause:
            raise ExceptionGroup(USER_TEXT, [KeyError(USER_TEXT)]) from cause
    except ExceptionGroup:
        return RedactingFormatter().formatException(sys.exc_info())


def test_exception_log_omits_exception_messages(exception_log):
    assert USER_TEXT not in exception_log


@pytest.mark.parametrize("expected_text", ["ValueError", "KeyError", "int(USER_TEXT)"])
def test_exception_log_keeps_types_and_frames(exception_log, expected_text):
    assert expected_text in exception_log
