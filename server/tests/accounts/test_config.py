import pytest
from environs import EnvValidationError

from dev.settings import read_dev_settings
from fretleaf.config import load_config


@pytest.fixture(autouse=True)
def set_dev_settings(monkeypatch):
    for name, value in read_dev_settings().items():
        monkeypatch.setenv(name, value)


def test_server_refuses_to_start_without_a_secret(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(EnvValidationError, match="SECRET_KEY"):
        load_config()


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "short"), ("SMTP_SECURITY", "ssl"), ("AUTH_IP_RATE_LIMIT", "many")],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(EnvValidationError, match=name):
        load_config()


def test_smtp_uses_starttls_by_default(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    assert load_config()["SMTP_SECURITY"] == "starttls"
