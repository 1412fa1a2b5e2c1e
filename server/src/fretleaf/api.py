"""The OpenAPI document, generated from the routes' marshmallow schemas."""

from flask import Flask
from flask_smorest import Api

from fretleaf.errors import ErrorSchema


def create_api(app: Flask) -> Api:
    api = Api(spec_kwargs={"title": "Fretleaf API", "version": "1", "openapi_version": "3.1.0"})
    api.ERROR_SCHEMA = ErrorSchema
    api.init_app(app)
    return api
