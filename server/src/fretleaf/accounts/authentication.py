"""Bearer authentication of routes."""

from collections.abc import Callable
from functools import wraps
from typing import Concatenate, ParamSpec, TypeVar

from flask import request

from fretleaf.accounts.errors import TokenNotValidError
from fretleaf.accounts.sessions import Identity, authenticate_token

SECURITY_SCHEME_NAME = "bearer"
BEARER_SECURITY: list[dict[str, list[str]]] = [{SECURITY_SCHEME_NAME: []}]

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def read_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise TokenNotValidError("The Authorization header has no bearer token.")
    return authorization.token


def require_identity(
    view: Callable[Concatenate[Identity, Parameters], Result],
) -> Callable[Parameters, Result]:
    """Pass the request's `Identity` as the first argument of `view`, or answer 401."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        return view(authenticate_token(read_bearer_token()), *args, **kwargs)

    return call_view
