"""The application factory."""

from flask import Flask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from fretleaf.accounts.registration import register_accounts
from fretleaf.api import create_api
from fretleaf.catalog.registration import register_catalog
from fretleaf.config import Config, load_config
from fretleaf.database import register_database
from fretleaf.errors import register_error_handlers
from fretleaf.health.routes import blueprint as health_blueprint
from fretleaf.sync.registration import register_sync
from fretleaf.task_queue import register_task_queue
from fretleaf.uploads.registration import register_uploads
from fretleaf.video.routes import blueprint as video_blueprint


def create_app(config: Config | None = None) -> Flask:
    """Build the application from `config`, or from the environment when it is None."""
    app = Flask("fretleaf", static_folder=None)
    app.config.update(config or load_config())

    register_database(app)
    register_task_queue(app)

    api = create_api(app)
    api.register_blueprint(health_blueprint)
    api.register_blueprint(video_blueprint)
    register_catalog(app, api)
    register_uploads(api)
    register_accounts(app, api)
    register_sync(app, api)

    # After create_api, so that these replace flask-smorest's own handler.
    register_error_handlers(app)
    CORS(app, origins=app.config["CORS_ORIGINS"])
    register_proxy_headers(app)
    return app


def register_proxy_headers(app: Flask) -> None:
    proxy_count = app.config["PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
