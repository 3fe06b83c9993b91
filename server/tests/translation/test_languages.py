import pytest

from mynah.translation.detection import detect_language
from tests.support.responses import get_item_values, get_refusal


async def test_lists_48_languages_without_models(client):
    response = await client.get("/languages")

    assert get_item_values(response, "isSourceInstalled") == [False] * 48


async def test_list_marks_installed_directions(client, settings):
    (settings.translation_model_directory / "cs-en").mkdir(parents=True)

    languages = (await client.get("/languages")).json()["items"]

    assert [language["code"] for language in languages if language["isSourceInstalled"]] == ["cs"]
    assert [language["code"] for language in languages if language["isTargetInstalled"]] == ["en"]


@pytest.mark.parametrize(
    ("source", "target", "text", "expected_code"),
    [
        ("en", "fr", "Hello", "language_unavailable"),
        ("en", "../es", "Hello", "language_unavailable"),
        ("auto", "en", "Habari za asubuhi, karibu sana nyumbani kwetu leo", "language_unavailable"),
        ("en", "en", "Hello", "same_language"),
        ("auto", "en", "The market opens early on Saturday.", "same_language"),
        ("auto", "en", "12345", "language_not_detected"),
        ("en", "fr", " \n", "invalid_request"),
        pytest.param("en", "fr", "a" * 5001, "invalid_request", id="over length limit"),
    ],
)
async def test_untranslatable_request_is_refused(client, source, target, text, expected_code):
    response = await client.post(
        "/translate", json={"source": source, "target": target, "text": text}
    )

    assert get_refusal(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Jeg liker å lese bøker om vinteren", "nb"),
        ("我们明天去市场买东西", "zh-Hans"),
        ("אני אוהב לקרוא ספרים בחורף עם המשפחה שלי", "he"),
        ("Buenos días\x07 amigo \ufffe https://example.com/this-is-the-english-page", "es"),
    ],
)
def test_detection_returns_catalog_code(text, expected_code):
    assert detect_language(text) == expected_code
