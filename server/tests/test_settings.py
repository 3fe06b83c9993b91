import pytest
from pydantic import ValidationError

from mynah.settings import Settings


def test_signing_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SIGNING_KEY", raising=False)

    with pytest.raises(ValidationError, match="signing_key"):
        Settings(_env_file=None)


def test_list_setting_is_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.test, https://b.test")

    settings = Settings(_env_file=None, signing_key="k" * 32)

    assert settings.cors_origins == ["https://a.test", "https://b.test"]
