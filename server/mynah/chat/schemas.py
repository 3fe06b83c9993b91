from typing import Annotated, Literal

from pydantic import Field

from mynah.schemas import RequestSchema, ResponseSchema

ChatText = Annotated[str, Field(min_length=1, max_length=4000)]


class ChatTurn(RequestSchema):
    role: Literal["user", "bot"]
    text: ChatText


class ChatReplyCreate(RequestSchema):
    message: ChatText
    history: list[ChatTurn] = Field(default=[], max_length=10, description="Oldest first.")


class ChatReplyResponse(ResponseSchema):
    reply: str


class ChatStatusResponse(ResponseSchema):
    is_available: bool
