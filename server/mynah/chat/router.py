from typing import Annotated

from fastapi import APIRouter, Depends, Request

from mynah.chat.errors import ChatUnavailableError
from mynah.chat.schemas import ChatReplyCreate, ChatReplyResponse, ChatStatusResponse
from mynah.chat.service import ChatModelClient
from mynah.rate_limits import policies
from mynah.rate_limits.dependencies import limit_per_address

router = APIRouter(tags=["chat"])


async def get_chat_model(request: Request) -> ChatModelClient | None:
    chat_model: ChatModelClient | None = request.app.state.chat_model
    return chat_model


ChatModelDependency = Annotated[ChatModelClient | None, Depends(get_chat_model)]


@router.get("/chat/status")
async def get_chat_status(chat_model: ChatModelDependency) -> ChatStatusResponse:
    """Whether this server is configured for enhanced replies."""
    return ChatStatusResponse(is_available=chat_model is not None)


@router.post("/chat", dependencies=[limit_per_address(policies.CHAT_REPLIES)])
async def create_chat_reply(
    body: ChatReplyCreate, chat_model: ChatModelDependency
) -> ChatReplyResponse:
    """Stores nothing."""
    if chat_model is None:
        raise ChatUnavailableError
    return ChatReplyResponse(reply=await chat_model.generate_reply(body))
