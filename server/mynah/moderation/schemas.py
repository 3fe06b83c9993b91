from pydantic import Field

from mynah.schemas import RequestSchema


class ReportCreate(RequestSchema):
    reason: str = Field(default="", max_length=500)
