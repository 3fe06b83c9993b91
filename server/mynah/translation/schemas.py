from typing import Annotated

from pydantic import Field, StringConstraints

from mynah.schemas import RequestSchema, ResponseSchema
from mynah.translation.languages import Language

LanguageCode = Annotated[str, Field(max_length=20)]


class TranslationCreate(RequestSchema):
    source: LanguageCode = Field(description='A code from /languages, or "auto".')
    target: LanguageCode
    text: Annotated[str, StringConstraints(strip_whitespace=False, max_length=5000, pattern=r"\S")]


class TranslationResponse(ResponseSchema):
    output: str
    detected_source: str | None = Field(description='Null unless `source` was "auto".')


class LanguageResponse(Language):
    """A pair needs `isSourceInstalled` on its source and `isTargetInstalled` on its target."""

    is_source_installed: bool
    is_target_installed: bool


class LanguageList(ResponseSchema):
    items: list[LanguageResponse]
