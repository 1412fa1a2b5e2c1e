from flask import Flask
from flask_smorest import Api

from fretleaf.accounts.authentication import SECURITY_SCHEME_NAME
from fretleaf.accounts.rate_limits import register_rate_limits
from fretleaf.accounts.routes import blueprint


def register_accounts(app: Flask, api: Api) -> None:
    register_rate_limits(app)
    api.spec.components.security_scheme(
        SECURITY_SCHEME_NAME, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    api.register_blueprint(blueprint)
