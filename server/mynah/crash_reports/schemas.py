from pydantic import Field

from mynah.schemas import ClientGeneratedId, RequestSchema


class StackFrame(RequestSchema):
    function_name: str = Field(default="", max_length=200)
    file_name: str = Field(default="", max_length=200)
    line: int = Field(default=0, ge=0, lt=2**31)
    column: int = Field(default=0, ge=0, lt=2**31)


class CrashReportCreate(RequestSchema):
    """Has no field for the error's message, which can quote the user's text."""

    id: ClientGeneratedId = None
    error_type: str = Field(min_length=1, max_length=100)
    stack_frames: list[StackFrame] = Field(max_length=100)
    app_version: str = Field(min_length=1, max_length=40)
    platform: str = Field(min_length=1, max_length=20)
