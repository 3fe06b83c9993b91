from pydantic import Field

from mynah.schemas import ResponseSchema, UtcDateTime


class IpResult(ResponseSchema):
    """A field that the data does not hold is null."""

    query: str
    country: str | None = Field(description="The English name.")
    country_code: str | None = Field(description="ISO 3166-1 alpha-2.")
    region: str | None
    city: str | None
    isp: str | None
    timezone: str | None
    lat: float | None
    lon: float | None
    fetched_at: UtcDateTime
