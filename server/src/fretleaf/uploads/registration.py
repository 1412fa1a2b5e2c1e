from flask_smorest import Api

from fretleaf.uploads.routes import SECURITY_SCHEME_NAME, blueprint


def register_uploads(api: Api) -> None:
    api.spec.components.security_scheme(
        SECURITY_SCHEME_NAME, {"type": "http", "scheme": "bearer", "description": "OPERATOR_TOKEN"}
    )
    api.register_blueprint(blueprint)
