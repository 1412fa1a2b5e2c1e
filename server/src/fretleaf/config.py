"""Settings, read from environment variables and validated at start-up."""

from pathlib import Path
from typing import Any

from environs import Env
from marshmallow.validate import Length, Range, Regexp
from sqlalchemy import make_url

from fretleaf.accounts.config import read_account_settings

Config = dict[str, Any]

DEFAULT_UPLOAD_DIRECTORY = Path(__file__).parents[2] / "instance" / "uploads"

# These messages omit the value, which can hold a secret.
validate_database_url = Regexp(
    r"postgres(ql)?(\+psycopg)?://", error="Must be a postgresql:// URL."
)
validate_redis_url = Regexp(r"rediss?://", error="Must be a redis:// or rediss:// URL.")
validate_operator_token = Regexp(
    r"([A-Za-z0-9._~+/-]{32,}=*)?\Z", error="Must be empty, or 32 or more base64 or hex characters."
)
validate_origin = Regexp(
    r"(\*|https?://[^/\s]+)\Z", error="{input!r} is not an origin such as https://example.com."
)


def validate_origins(origins: list[str]) -> None:
    for origin in origins:
        validate_origin(origin)


def build_sqlalchemy_url(database_url: str) -> str:
    """Return `database_url` with psycopg 3 as its driver."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.render_as_string(hide_password=False)


def load_config() -> Config:
    """Read the settings. Raises `EnvValidationError`, naming each missing or invalid variable."""
    env = Env(eager=False)
    config = {
        "DATABASE_URL": env.str("DATABASE_URL", validate=validate_database_url),
        "DATABASE_POOL_SIZE": env.int("DATABASE_POOL_SIZE", 10, validate=Range(min=1)),
        "STATEMENT_TIMEOUT_MS": env.int("STATEMENT_TIMEOUT_MS", 5_000, validate=Range(min=1)),
        "REDIS_URL": env.str("REDIS_URL", validate=validate_redis_url),
        "REDIS_KEY_PREFIX": env.str("REDIS_KEY_PREFIX", "fretleaf", validate=Length(min=1)),
        "CORS_ORIGINS": env.list("CORS_ORIGINS", [], validate=validate_origins),
        "PROXY_COUNT": env.int("PROXY_COUNT", 0, validate=Range(min=0)),
        "OPERATOR_TOKEN": env.str("OPERATOR_TOKEN", "", validate=validate_operator_token),
        "UPLOAD_DIRECTORY": env.path("UPLOAD_DIRECTORY", DEFAULT_UPLOAD_DIRECTORY),
        "MAX_UPLOAD_BYTES": env.int("MAX_UPLOAD_BYTES", 2 * 1024**3, validate=Range(min=1)),
        **read_account_settings(env),
    }
    env.seal()
    return config
