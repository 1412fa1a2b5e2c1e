"""A blueprint whose routes take a JSON body of limited size."""

import json

from flask import Request, request
from flask_smorest import Blueprint
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge, UnsupportedMediaType


class JsonBodyParser(FlaskParser):
    """Refuses a body that is not JSON. The default parser reads such a body as an empty object."""

    def load_json(self, req: Request, schema: Schema) -> object:
        if not req.is_json:
            raise UnsupportedMediaType("The Content-Type must be application/json.")
        body = req.get_data()
        # Werkzeug truncates a chunked body at the limit, and raises no error.
        if req.content_length is None and len(body) == req.max_content_length:
            raise RequestEntityTooLarge
        try:
            return json.loads(body)
        except (ValueError, RecursionError) as error:
            raise BadRequest(f"The body is not valid JSON: {error}") from None


def create_json_blueprint(name: str, description: str, max_body_bytes: int) -> Blueprint:
    def limit_body_size() -> None:
        request.max_content_length = max_body_bytes

    blueprint = Blueprint(name, __name__, description=description)
    blueprint.ARGUMENTS_PARSER = JsonBodyParser()
    blueprint.before_request(limit_body_size)
    return blueprint
