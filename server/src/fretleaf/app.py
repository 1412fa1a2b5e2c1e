"""The application factory."""

from pathlib import Path

from flask import Flask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from fretleaf.api import create_api
from fretleaf.config import Config, build_sqlalchemy_url, load_config
from fretleaf.errors import register_error_handlers
from fretleaf.extensions import db, migrate
from fretleaf.health.routes import blueprint as health_blueprint
from fretleaf.task_queue import register_task_queue

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def create_app(config: Config | None = None) -> Flask:
    """Build the application from `config`, or from the environment when it is None."""
    app = Flask("fretleaf", static_folder=None)
    app.config.update(config or load_config())

    register_database(app)
    register_task_queue(app)

    api = create_api(app)
    api.register_blueprint(health_blueprint)

    # After create_api, so that these replace flask-smorest's own handler.
    register_error_handlers(app)
    CORS(app, origins=app.config["CORS_ORIGINS"])
    register_proxy_headers(app)
    return app


def register_database(app: Flask) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_sqlalchemy_url(app.config["DATABASE_URL"])
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {"pool_pre_ping": True, "hide_parameters": True}
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))


def register_proxy_headers(app: Flask) -> None:
    proxy_count = app.config["PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
