from typing import Any

from celery import shared_task

from fretleaf.accounts.codes import CODE_LIFETIME
from fretleaf.accounts.mail import build_code_message, send_message

# The delay doubles from 1 s, so the last retry still falls within the code's lifetime.
MAX_RETRY_COUNT = 9
# Celery logs `argsrepr` in place of a task's arguments.
REDACTION_OPTIONS: dict[str, Any] = {"argsrepr": "(redacted)"}


# SMTP, TLS and socket errors all derive from OSError.
@shared_task(
    autoretry_for=(OSError,),
    retry_backoff=True,
    retry_jitter=False,
    retry_kwargs=dict(REDACTION_OPTIONS),
    max_retries=MAX_RETRY_COUNT,
    expires=CODE_LIFETIME.total_seconds(),
)
def send_sign_in_code(email: str, code: str) -> None:
    send_message(build_code_message(email, code))


def enqueue_sign_in_code(email: str, code: str) -> None:
    send_sign_in_code.apply_async((email, code), **REDACTION_OPTIONS)
