from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from mynah.schemas import ResponseSchema


class ConnectEventType(StrEnum):
    READY = auto()
    MESSAGE_CREATED = auto()
    REQUEST_CHANGED = auto()
    MEMBERSHIP_ENDED = auto()


class ConnectEvent(ResponseSchema):
    """A frame from the WebSocket at /events.

    `ready` means that delivery is live and that earlier events may have been missed, so the
    client refetches. It is the first frame, and can recur. `membership_ended` is the last.
    """

    type: ConnectEventType
    request_id: UUID | None = None


class EventTokenResponse(ResponseSchema):
    token: str = Field(description="Send within 60 seconds, as the first frame on /events.")
