import asyncio
import os
from pathlib import Path

import pytest

from tests.support.responses import get_refusal

MODEL_DIRECTORY = os.environ.get("TRANSLATION_MODEL_DIRECTORY")

pytestmark = pytest.mark.skipif(
    not MODEL_DIRECTORY,
    reason="TRANSLATION_MODEL_DIRECTORY must hold the en-es, es-en and cs-en models",
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"translation_model_directory": Path(MODEL_DIRECTORY)})


async def translate_text(client, source, target, text):
    response = await client.post(
        "/translate", json={"source": source, "target": target, "text": text}
    )
    return response.raise_for_status().json()


@pytest.mark.parametrize(
    ("source", "target", "text", "expected_output"),
    [
        ("en", "es", "The house is big.", "La casa es grande."),
        ("en", "es", "Rice", "Arroz"),
        ("en", "es", "Good morning!", "Buenos días!"),
        ("en", "es", "I\u2019m hungry.", "Tengo hambre."),
        ("en", "es", "THE HOUSE IS BIG.", "LA CASA ES GRANDE."),
        ("es", "en", "¿Cuánto cuesta?", "How much does it cost?"),
        ("es", "en", "Él tiene un perro.", "He's got a dog."),
        ("es", "en", "Mi hermano tiene un perro.", "My brother has a dog."),
        ("cs", "en", "Kde je nádraží?", "Where's the station?"),
        ("cs", "es", "Můj bratr má psa.", "Mi hermano tiene un perro."),
    ],
)
async def test_translates_sentence(client, source, target, text, expected_output):
    result = await translate_text(client, source, target, text)

    assert result == {"output": expected_output, "detectedSource": None}


async def test_detects_source_language(client):
    result = await translate_text(client, "auto", "en", "Mi hermano tiene un perro.")

    assert result == {"output": "My brother has a dog.", "detectedSource": "es"}


async def test_guesses_source_language_of_one_word(client):
    result = await translate_text(client, "auto", "es", "Rice")

    assert result == {"output": "Arroz", "detectedSource": "en"}


@pytest.mark.parametrize(("text", "target"), [("Merci", "en"), ("Merci", "es"), ("Danke", "es")])
async def test_wrong_guess_asks_for_source_language(client, text, target):
    response = await client.post(
        "/translate", json={"source": "auto", "target": target, "text": text}
    )

    assert get_refusal(response) == (422, "language_not_detected")


@pytest.mark.parametrize(
    "span", ["₦5,000", "₹250", "https://example.com/a?b=c#d", "👩🏾‍🏫", "Abẹ́òkúta", "北京"]
)
async def test_span_comes_through_intact(client, span):
    result = await translate_text(client, "en", "es", f"My brother wrote {span} in his letter.")

    assert result["output"] == f"Mi hermano escribió {span} en su carta."


async def test_line_breaks_come_through_pivot(client):
    result = await translate_text(client, "cs", "es", "Můj bratr má psa. 🐕\n\nCena je 500 Kč.\n")

    assert result["output"] == "Mi hermano tiene un perro. 🐕\n\nEl precio es de 500 Kč.\n"


async def test_longest_text_loses_no_sentence(client):
    result = await translate_text(client, "en", "es", "The house is big. " * 277)

    assert result["output"] == "La casa es grande. " * 277


async def test_health_responds_while_long_translation_runs(client):
    translation = asyncio.create_task(
        translate_text(client, "en", "es", "The house is big. " * 277)
    )
    response_count = 0

    while not translation.done():
        await client.get("/health")
        response_count += 1

    assert response_count > 20
