from tests.accounts.fixtures import (
    execute_sql,
    inbox,
    request_code,
    sign_in,
    start_gunicorn,
    start_smtp_server,
    verify_code,
)

__all__ = [
    "execute_sql",
    "inbox",
    "request_code",
    "sign_in",
    "start_gunicorn",
    "start_smtp_server",
    "verify_code",
]
