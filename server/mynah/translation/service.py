import re
from pathlib import Path

from mynah.translation.detection import detect_language
from mynah.translation.engine_pool import EnginePool
from mynah.translation.errors import (
    LanguageNotDetectedError,
    LanguageUnavailableError,
    SameLanguageError,
    TranslationFailedError,
)
from mynah.translation.languages import LANGUAGES, PIVOT_LANGUAGE, get_model_names
from mynah.translation.schemas import LanguageResponse, TranslationCreate, TranslationResponse

AUTO_DETECT = "auto"


def is_pair_installed(model_directory: Path, source: str, target: str) -> bool:
    return all((model_directory / name).is_dir() for name in get_model_names(source, target))


def list_languages(model_directory: Path) -> list[LanguageResponse]:
    codes = LANGUAGES.keys() - {PIVOT_LANGUAGE}
    sources = {code for code in codes if is_pair_installed(model_directory, code, PIVOT_LANGUAGE)}
    targets = {code for code in codes if is_pair_installed(model_directory, PIVOT_LANGUAGE, code)}
    return [
        LanguageResponse(
            **dict(language),
            is_source_installed=bool(targets) if code == PIVOT_LANGUAGE else code in sources,
            is_target_installed=bool(sources) if code == PIVOT_LANGUAGE else code in targets,
        )
        for code, language in LANGUAGES.items()
    ]


def check_pair(model_directory: Path, source: str, target: str) -> None:
    if source not in LANGUAGES or target not in LANGUAGES:
        raise LanguageUnavailableError
    if source == target:
        raise SameLanguageError
    if not is_pair_installed(model_directory, source, target):
        raise LanguageUnavailableError(
            f"{LANGUAGES[source].name} to {LANGUAGES[target].name} is not installed on this server."
        )


def guess_source(model_directory: Path, request: TranslationCreate) -> str:
    """Return the likeliest language of a short text, if it can be translated to the target."""
    source = detect_language(request.text, allows_guess=True)
    if (
        source is None
        or source == request.target
        or not is_pair_installed(model_directory, source, request.target)
    ):
        raise LanguageNotDetectedError
    return source


async def run_models(
    engine_pool: EnginePool, model_directory: Path, source: str, request: TranslationCreate
) -> str:
    check_pair(model_directory, source, request.target)
    model_directories = [model_directory / name for name in get_model_names(source, request.target)]
    output = await engine_pool.translate_text(request.text, model_directories)
    if not output.strip():
        raise TranslationFailedError
    return output


def list_words(text: str) -> list[str]:
    return re.findall(r"\w+", text.casefold())


async def translate_text(
    engine_pool: EnginePool, model_directory: Path, request: TranslationCreate
) -> TranslationResponse:
    is_automatic = request.source == AUTO_DETECT
    known_source = detect_language(request.text) if is_automatic else request.source
    source = guess_source(model_directory, request) if known_source is None else known_source
    output = await run_models(engine_pool, model_directory, source, request)
    # A model copies words that are not in its source language, which reveals a wrong guess.
    if known_source is None and list_words(output) == list_words(request.text):
        raise LanguageNotDetectedError
    return TranslationResponse(output=output, detected_source=source if is_automatic else None)
