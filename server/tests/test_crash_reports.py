from uuid import uuid4

from tests.support.responses import get_refusal

REPORT = {
    "errorType": "TypeError",
    "stackFrames": [
        {"functionName": "saveItem", "fileName": "index.bundle", "line": 1, "column": 42}
    ],
    "appVersion": "1.0.0",
    "platform": "android",
}


async def test_command_lists_report(client, run_command):
    await client.post("/crash-reports", json=REPORT)

    result = await run_command("crash-reports", "list")

    assert result.output.endswith("TypeError (android 1.0.0)\n  saveItem@index.bundle:1:42\n")


async def test_repeated_id_stores_one_report(client, run_command):
    report = REPORT | {"id": str(uuid4())}
    await client.post("/crash-reports", json=report)
    await client.post("/crash-reports", json=report)

    result = await run_command("crash-reports", "list")

    assert result.output.count("TypeError") == 1


async def test_more_than_100_frames_are_refused(client):
    response = await client.post("/crash-reports", json=REPORT | {"stackFrames": [{}] * 101})

    assert get_refusal(response) == (422, "invalid_request")
