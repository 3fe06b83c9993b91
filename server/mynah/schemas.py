"""Base classes of the API's schemas: snake_case in Python and camelCase in JSON."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import UUID4, AfterValidator, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

# Valid in a JSON string, but not in PostgreSQL text.
NUL_OR_SURROGATE_PATTERN = re.compile(r"[\x00\ud800-\udfff]")

UtcDateTime = Annotated[datetime, AfterValidator(lambda value: value.astimezone(UTC))]
ClientGeneratedId = Annotated[
    UUID4 | None,
    Field(description="A request that repeats this ID returns the first result."),
]


class CamelCaseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class RequestSchema(CamelCaseSchema):
    """A request body, or query parameters when annotated with `Query()`."""

    model_config = ConfigDict(str_strip_whitespace=True)

    @field_validator("*")
    @classmethod
    def reject_invalid_characters(cls, value: object) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str) and NUL_OR_SURROGATE_PATTERN.search(item):
                raise ValueError("text must not contain NUL or an unpaired surrogate")
        return value


class ResponseSchema(CamelCaseSchema):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )
