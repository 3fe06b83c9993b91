"""The supported languages, named as in Unicode CLDR, and the models that connect them."""

from pathlib import Path

from pydantic import TypeAdapter

from mynah.schemas import ResponseSchema

PIVOT_LANGUAGE = "en"


class Language(ResponseSchema):
    code: str
    name: str
    native_name: str
    is_right_to_left: bool


LANGUAGES = {
    language.code: language
    for language in TypeAdapter(list[Language]).validate_json(
        Path(__file__).with_name("languages.json").read_bytes()
    )
}


def get_model_names(source: str, target: str) -> list[str]:
    """Return the names of the model directories that translate `source` to `target`, in order."""
    steps = [(source, PIVOT_LANGUAGE), (PIVOT_LANGUAGE, target)]
    return [f"{first}-{second}" for first, second in steps if first != second]
