from typing import Literal

from mynah.schemas import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"]
