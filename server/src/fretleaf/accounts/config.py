"""The settings of sign-in: the signing secret, the mail server and the rate limit by IP address."""

from typing import Any

from environs import Env
from limits import parse_many
from marshmallow import ValidationError
from marshmallow.validate import Length, OneOf, Range

# HS256 needs a key that is at least as long as its 256-bit hash.
MIN_SECRET_KEY_LENGTH = 32
SMTP_SECURITY_MODES = ["starttls", "tls", "none"]
DEFAULT_SMTP_PORT = 587
DEFAULT_IP_RATE_LIMIT = "20 per minute; 200 per hour"


def validate_rate_limit(rate_limit: str) -> None:
    # Flask-Limiter ignores a limit that it cannot parse, which would leave sign-in unlimited.
    try:
        parse_many(rate_limit)
    except ValueError:
        raise ValidationError('Must be a rate such as "20 per minute".') from None


def read_account_settings(env: Env) -> dict[str, Any]:
    return {
        "SECRET_KEY": env.str("SECRET_KEY", validate=Length(min=MIN_SECRET_KEY_LENGTH)),
        "SMTP_HOST": env.str("SMTP_HOST", validate=Length(min=1)),
        "SMTP_PORT": env.int("SMTP_PORT", DEFAULT_SMTP_PORT, validate=Range(1, 65535)),
        "SMTP_SECURITY": env.str("SMTP_SECURITY", "starttls", validate=OneOf(SMTP_SECURITY_MODES)),
        "SMTP_USERNAME": env.str("SMTP_USERNAME", ""),
        "SMTP_PASSWORD": env.str("SMTP_PASSWORD", ""),
        "MAIL_FROM": env.str("MAIL_FROM", validate=Length(min=1)),
        "AUTH_IP_RATE_LIMIT": env.str(
            "AUTH_IP_RATE_LIMIT", DEFAULT_IP_RATE_LIMIT, validate=validate_rate_limit
        ),
    }
