"""The JSON error shape, and the handlers that give it to every failure."""

from http import HTTPStatus
from typing import Any

from celery.exceptions import OperationalError as BrokerError
from flask import Flask, Response, current_app, jsonify, request
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

# Any other status takes its code from its HTTPStatus name. Python 3.13 renamed these.
CODES_BY_STATUS = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "request_entity_too_large",
    HTTPStatus.UNPROCESSABLE_ENTITY: "unprocessable_entity",
}


class ErrorSchema(Schema):
    code = fields.String(required=True, metadata={"description": "Stable, in snake_case."})
    message = fields.String(required=True)
    details = fields.Dict(metadata={"description": "Validation messages by location and field."})


class DomainError(Exception):
    """A failure raised by a service. Each subclass sets its HTTP status and error code."""

    status: HTTPStatus
    code: str


def build_error_response(
    status: int, code: str, message: str, details: dict[str, Any] | None = None
) -> Response:
    body: dict[str, Any] = {"code": code, "message": message}
    if details:
        body["details"] = details
    response = jsonify(body)
    response.status_code = status
    return response


def handle_domain_error(error: DomainError) -> Response:
    return build_error_response(error.status, error.code, str(error))


def handle_http_error(error: HTTPException) -> Response:
    default_response = error.get_response()
    status = HTTPStatus(default_response.status_code)
    # webargs attaches its validation messages to the exception as `data`.
    details = getattr(error, "data", {}).get("messages")
    code = CODES_BY_STATUS.get(status, status.name.lower())
    response = build_error_response(status, code, error.description or status.phrase, details)
    # Keeps headers such as Allow and Retry-After.
    for name, value in default_response.headers:
        response.headers.setdefault(name, value)
    return response


def handle_oversized_body(error: RequestEntityTooLarge) -> Response:
    error.description = f"The request body exceeds {request.max_content_length} bytes."
    return handle_http_error(error)


def handle_database_outage(error: Exception) -> Response:
    return report_outage("The database is unavailable.", error)


def handle_broker_outage(error: Exception) -> Response:
    return report_outage("The task queue is unavailable.", error)


def report_outage(message: str, error: Exception) -> Response:
    """Log the cause, which names hosts and users, and give the client only `message`."""
    cause = str(error).partition("\n")[0]
    current_app.logger.error("%s %s", message, cause)
    return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", message)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, handle_domain_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(BrokerError, handle_broker_outage)
