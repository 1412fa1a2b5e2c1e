from http import HTTPStatus

from fretleaf.errors import DomainError


class CodeNotValidError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "code_not_valid"


class TooManyAttemptsError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_attempts"


class TokenNotValidError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "token_not_valid"
