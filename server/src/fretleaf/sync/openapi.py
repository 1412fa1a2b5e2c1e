"""The OpenAPI components of the records, which the request and response schemas refer to."""

from typing import Any

from flask_smorest import Api
from marshmallow import Schema

from fretleaf.sync.record_schemas import LIVE_RECORD_SCHEMAS, TOMBSTONE_SCHEMA

PUSHED_PREFIX = "Pushed"
PULLED_PREFIX = "Pulled"


def build_component_name(prefix: str, schema: Schema) -> str:
    return prefix + type(schema).__name__.removesuffix("Schema")


def describe_record_union(prefix: str, live_schema: Schema) -> dict[str, Any]:
    names = [build_component_name(prefix, schema) for schema in (live_schema, TOMBSTONE_SCHEMA)]
    return {"oneOf": [{"$ref": f"#/components/schemas/{name}"} for name in names]}


def describe_pulled_record(pushed_record: dict[str, Any]) -> dict[str, Any]:
    """A response has every field of `pushed_record` that is not write-only."""
    properties = {
        name: description
        for name, description in pushed_record["properties"].items()
        if not description.get("writeOnly")
    }
    return {"type": "object", "properties": properties, "required": sorted(properties)}


def register_record_components(api: Api) -> None:
    for schema in [*LIVE_RECORD_SCHEMAS.values(), TOMBSTONE_SCHEMA]:
        pushed_record = api.ma_plugin.converter.schema2jsonschema(schema)
        pulled_record = describe_pulled_record(pushed_record)
        api.spec.components.schema(build_component_name(PUSHED_PREFIX, schema), pushed_record)
        api.spec.components.schema(build_component_name(PULLED_PREFIX, schema), pulled_record)
