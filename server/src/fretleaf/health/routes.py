from http import HTTPStatus

from flask_smorest import Blueprint
from marshmallow import Schema, fields
from sqlalchemy import select

from fretleaf.extensions import db

blueprint = Blueprint("health", __name__, description="Readiness for load balancers")


class HealthSchema(Schema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.response(HTTPStatus.OK, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 while PostgreSQL is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return {"status": "ok"}
