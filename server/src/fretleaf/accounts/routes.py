from http import HTTPStatus

from fretleaf.accounts import service
from fretleaf.accounts.authentication import BEARER_SECURITY, require_identity
from fretleaf.accounts.rate_limits import (
    CODE_REQUEST_LIMIT_PER_EMAIL,
    VERIFY_LIMIT_PER_EMAIL,
    build_email_key,
    get_ip_rate_limit,
    limiter,
)
from fretleaf.accounts.schemas import CodeRequestSchema, CredentialsSchema, VerifyRequestSchema
from fretleaf.accounts.sessions import Identity, revoke_session
from fretleaf.json_body import create_json_blueprint

MAX_BODY_BYTES = 4096

blueprint = create_json_blueprint("accounts", "Sign-in by emailed code", MAX_BODY_BYTES)


@blueprint.post("/auth/request")
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
@limiter.limit(get_ip_rate_limit)
@limiter.limit(CODE_REQUEST_LIMIT_PER_EMAIL, key_func=build_email_key)
def request_code(email: str) -> None:
    """Mail a sign-in code. The answer is the same for known and unknown addresses."""
    service.request_code(email)


@blueprint.post("/auth/verify")
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, CredentialsSchema)
@limiter.limit(get_ip_rate_limit)
@limiter.limit(VERIFY_LIMIT_PER_EMAIL, key_func=build_email_key)
def verify_code(email: str, code: str) -> service.Credentials:
    """Exchange a code for a token. Answers 401 for a wrong code, and 429 after too many."""
    return service.sign_in(email, code)


@blueprint.post("/auth/sign-out")
@blueprint.doc(security=BEARER_SECURITY)
@require_identity
@blueprint.response(HTTPStatus.NO_CONTENT)
def sign_out(identity: Identity) -> None:
    """Revoke the request's token."""
    revoke_session(identity.session_id)


@blueprint.delete("/account")
@blueprint.doc(security=BEARER_SECURITY)
@require_identity
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_account(identity: Identity) -> None:
    """Delete the account, with its tokens and synced records."""
    service.delete_account(identity.user_id)
