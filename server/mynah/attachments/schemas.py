from uuid import UUID

from mynah.schemas import ResponseSchema


class AttachmentResponse(ResponseSchema):
    attachment_key: UUID


class AttachmentSize(ResponseSchema):
    """In pixels."""

    width: int
    height: int
