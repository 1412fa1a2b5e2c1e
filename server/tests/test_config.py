import pytest
from environs import EnvValidationError

from dev.settings import read_dev_settings
from fretleaf.config import load_config


@pytest.fixture(autouse=True)
def set_dev_settings(monkeypatch):
    for name, value in read_dev_settings().items():
        monkeypatch.setenv(name, value)


def test_every_missing_setting_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    monkeypatch.delenv("REDIS_URL")
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(EnvValidationError, match=r"DATABASE_URL.*REDIS_URL.*SECRET_KEY"):
        load_config()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///songs.db"),
        ("DATABASE_POOL_SIZE", "0"),
        ("STATEMENT_TIMEOUT_MS", "5s"),
        ("REDIS_URL", "localhost:6379"),
        ("CORS_ORIGINS", "https://example.com/"),
        ("PROXY_COUNT", "-1"),
        ("OPERATOR_TOKEN", "short"),
        ("MAX_UPLOAD_BYTES", "2GB"),
        ("SECRET_KEY", "short"),
        ("SMTP_SECURITY", "ssl"),
        ("AUTH_IP_RATE_LIMIT", "many"),
    ],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(EnvValidationError, match=name):
        load_config()


def test_error_omits_the_secret_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://ana:hunter2@localhost/songs")

    with pytest.raises(EnvValidationError) as error:
        load_config()

    assert "hunter2" not in str(error.value)


def test_smtp_uses_starttls_by_default(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    assert load_config()["SMTP_SECURITY"] == "starttls"
