"""Settings, read from environment variables and validated at start-up."""

from typing import Any

from environs import Env
from marshmallow.validate import Range
from sqlalchemy import make_url

from fretleaf.accounts.config import read_account_settings

Config = dict[str, Any]


def build_sqlalchemy_url(database_url: str) -> str:
    """Return `database_url` with psycopg 3 as its driver."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.render_as_string(hide_password=False)


def load_config() -> Config:
    """Read the settings. Raises `EnvValidationError`, naming each missing or invalid variable."""
    env = Env(eager=False)
    config = {
        "DATABASE_URL": env.str("DATABASE_URL"),
        "REDIS_URL": env.str("REDIS_URL"),
        "REDIS_KEY_PREFIX": env.str("REDIS_KEY_PREFIX", "fretleaf"),
        "CORS_ORIGINS": env.list("CORS_ORIGINS", []),
        "PROXY_COUNT": env.int("PROXY_COUNT", 0, validate=Range(min=0)),
        **read_account_settings(env),
    }
    env.seal()
    return config
