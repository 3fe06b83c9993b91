from pydantic import Field

from mynah.schemas import RequestSchema, ResponseSchema


class ShortLinkCreate(RequestSchema):
    long_url: str = Field(description="An http or https address of at most 8,000 characters.")


class ShortLinkResponse(ResponseSchema):
    short_url: str
