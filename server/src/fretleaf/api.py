"""The OpenAPI document, generated from the routes' marshmallow schemas."""

from http import HTTPStatus
from typing import Any

from apispec import BasePlugin
from flask import Flask
from flask_smorest import Api

from fretleaf.errors import ErrorSchema

VALIDATION_RESPONSE_NAME = "VALIDATION_ERROR"
VALIDATION_RESPONSE = {
    "description": "A parameter or the body is not valid.",
    "content": {"application/json": {"schema": ErrorSchema}},
}


class ValidationResponsePlugin(BasePlugin):
    """Replaces flask-smorest's 422 response, whose name and text depend on the Python version."""

    def operation_helper(
        self, path: str | None = None, operations: dict[str, Any] | None = None, **kwargs: object
    ) -> None:
        for operation in (operations or {}).values():
            if HTTPStatus.UNPROCESSABLE_ENTITY in operation["responses"]:
                operation["responses"][HTTPStatus.UNPROCESSABLE_ENTITY] = VALIDATION_RESPONSE_NAME


def create_api(app: Flask) -> Api:
    api = Api(
        spec_kwargs={
            "title": "Fretleaf API",
            "version": "1",
            "openapi_version": "3.1.0",
            "extra_plugins": [ValidationResponsePlugin()],
        }
    )
    api.ERROR_SCHEMA = ErrorSchema
    api.init_app(app)
    api.spec.components.response(VALIDATION_RESPONSE_NAME, VALIDATION_RESPONSE)
    return api
