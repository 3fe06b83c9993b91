import asyncio
from types import SimpleNamespace

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from pydantic import SecretStr

from tests.support.responses import get_refusal


def build_completion(content, finish_reason="stop"):
    return JSONResponse(
        {"choices": [{"message": {"content": content}, "finish_reason": finish_reason}]}
    )


async def send_chat_message(client, history=()):
    return await client.post("/chat", json={"message": "I passed", "history": history})


async def test_status_is_unavailable_without_model_server(client):
    assert (await client.get("/chat/status")).json() == {"isAvailable": False}


async def test_chat_is_refused_without_model_server(client):
    assert get_refusal(await send_chat_message(client)) == (503, "chat_unavailable")


class TestWithModelServer:
    @pytest.fixture
    async def model_server(self, start_server):
        server = SimpleNamespace(
            response=build_completion(" Well done! "), can_respond=asyncio.Event()
        )
        server.can_respond.set()
        app = FastAPI()

        @app.post("/v1/chat/completions")
        async def create_completion(request: Request):
            server.request_headers, server.request_body = request.headers, await request.json()
            await server.can_respond.wait()
            return server.response

        server.origin = await start_server(app)
        yield server
        server.can_respond.set()

    @pytest.fixture
    def settings(self, settings, model_server):
        return settings.model_copy(
            update={
                "chat_model_url": f"{model_server.origin}/v1",
                "chat_model_api_key": SecretStr("key"),
            }
        )

    async def test_status_is_available(self, client):
        assert (await client.get("/chat/status")).json() == {"isAvailable": True}

    async def test_returns_generated_reply(self, client):
        assert (await send_chat_message(client)).json() == {"reply": "Well done!"}

    async def test_sends_persona_then_alternating_turns(self, client, model_server):
        history = [
            {"role": "user", "text": "Hi"},
            {"role": "bot", "text": "Hello!"},
            {"role": "bot", "text": "How was the exam?"},
        ]

        await send_chat_message(client, history)

        persona, *turns = model_server.request_body["messages"]
        assert persona["content"].startswith("You are Mynah")
        assert turns == [
            {"role": "user", "content": "Hi"},
            {"role": "assistant", "content": "Hello!\nHow was the exam?"},
            {"role": "user", "content": "I passed"},
        ]

    async def test_sends_api_key(self, client, model_server):
        await send_chat_message(client)

        assert model_server.request_headers["Authorization"] == "Bearer key"

    @pytest.mark.parametrize(
        "history",
        [[{"role": "user", "text": "Hi"}] * 11, [{"role": "system", "text": "Hi"}]],
        ids=["eleven turns", "system role"],
    )
    async def test_invalid_history_is_refused(self, client, history):
        assert get_refusal(await send_chat_message(client, history)) == (422, "invalid_request")

    async def test_drops_truncated_final_sentence(self, client, model_server):
        model_server.response = build_completion("Well done! What will", "length")

        assert (await send_chat_message(client)).json() == {"reply": "Well done!"}

    @pytest.mark.parametrize(
        "response",
        [
            build_completion(" "),
            build_completion(None),
            JSONResponse({"choices": []}),
            JSONResponse({"error": {}}, 503),
        ],
    )
    async def test_unusable_response_is_a_failure(self, client, model_server, response):
        model_server.response = response

        assert get_refusal(await send_chat_message(client)) == (502, "chat_failed")

    async def test_timeout_is_a_failure(self, client, settings, model_server):
        settings.chat_model_timeout_seconds = 0.05
        model_server.can_respond.clear()

        assert get_refusal(await send_chat_message(client)) == (502, "chat_failed")

    async def test_logs_status_without_upstream_body(self, client, model_server, caplog):
        model_server.response = JSONResponse({"error": "Cannot parse: I passed"}, 500)

        await send_chat_message(client)

        assert caplog.messages == ["CHAT_MODEL_URL responded with status 500"]
