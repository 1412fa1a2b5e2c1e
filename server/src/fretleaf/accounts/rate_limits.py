"""Request limits by IP address and by email, counted in Redis."""

import hashlib

from flask import Flask, current_app, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from fretleaf.accounts.schemas import normalize_email

CODE_REQUEST_LIMIT_PER_EMAIL = "5 per 10 minutes; 30 per day"
VERIFY_LIMIT_PER_EMAIL = "60 per hour"
REDIS_TIMEOUT_SECONDS = 0.25

# While Redis is unreachable, each process counts in its own memory.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def get_ip_rate_limit() -> str:
    rate_limit: str = current_app.config["AUTH_IP_RATE_LIMIT"]
    return rate_limit


def build_email_key() -> str:
    """Return a hash of the request's email. The request body must be validated already."""
    return hashlib.sha256(normalize_email(request.get_json()["email"]).encode()).hexdigest()


def register_rate_limits(app: Flask) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = app.config["REDIS_URL"]
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "key_prefix": f"{app.config['REDIS_KEY_PREFIX']}:rate-limits",
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    limiter.init_app(app)
