"""The client of a self-hosted, OpenAI-compatible model server."""

import asyncio
import logging
import re
from itertools import groupby
from pathlib import Path

import httpx
from pydantic import BaseModel, Field, ValidationError

from mynah.chat.errors import ChatFailedError
from mynah.chat.schemas import ChatReplyCreate, ChatTurn
from mynah.settings import Settings

logger = logging.getLogger(__name__)

PERSONA = Path(__file__).with_name("persona.txt").read_text(encoding="utf-8")
MAX_REPLY_TOKEN_COUNT = 200
MODEL_ROLES = {"user": "user", "bot": "assistant"}
COMPLETE_SENTENCES_PATTERN = re.compile(r".*[.!?](?=\s|$)", re.DOTALL)


class CompletionMessage(BaseModel):
    content: str


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def build_messages(conversation: ChatReplyCreate) -> list[dict[str, str]]:
    turns = [*conversation.history, ChatTurn(role="user", text=conversation.message)]
    messages = [{"role": "system", "content": PERSONA}]
    # Many chat templates reject consecutive messages with the same role.
    for role, group in groupby(turns, key=lambda turn: turn.role):
        messages.append(
            {"role": MODEL_ROLES[role], "content": "\n".join(turn.text for turn in group)}
        )
    return messages


def extract_reply(choice: CompletionChoice) -> str:
    """Return the generated text, without a final sentence that the token limit truncated."""
    reply = choice.message.content.strip()
    if not reply:
        raise ChatFailedError
    if choice.finish_reason == "length" and (match := COMPLETE_SENTENCES_PATTERN.match(reply)):
        return match.group()
    return reply


class ChatModelClient:
    def __init__(self, settings: Settings) -> None:
        api_key = settings.chat_model_api_key
        self._settings = settings
        self._http_client = httpx.AsyncClient(
            base_url=re.sub(r"(/v1(/chat/completions)?)?/?$", "", str(settings.chat_model_url)),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            timeout=None,
            # A proxy in the environment must not receive users' messages.
            trust_env=False,
        )

    async def generate_reply(self, conversation: ChatReplyCreate) -> str:
        body = {
            "model": self._settings.chat_model_name,
            "messages": build_messages(conversation),
            "max_tokens": MAX_REPLY_TOKEN_COUNT,
        }
        # An error's body or message can quote the conversation, so neither is logged.
        try:
            async with asyncio.timeout(self._settings.chat_model_timeout_seconds):
                response = await self._http_client.post("/v1/chat/completions", json=body)
            completion = Completion.model_validate_json(response.raise_for_status().content)
        except httpx.HTTPStatusError as error:
            logger.warning("CHAT_MODEL_URL responded with status %d", error.response.status_code)
            raise ChatFailedError from error
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            logger.warning("Request to CHAT_MODEL_URL failed with %s", type(error).__name__)
            raise ChatFailedError from error
        return extract_reply(completion.choices[0])

    async def aclose(self) -> None:
        await self._http_client.aclose()
