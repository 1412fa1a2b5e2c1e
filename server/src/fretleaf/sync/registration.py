from flask import Flask
from flask_smorest import Api

from fretleaf.sync.notifications import register_notifications
from fretleaf.sync.openapi import register_record_components
from fretleaf.sync.routes import blueprint


def register_sync(app: Flask, api: Api) -> None:
    register_notifications(app)
    register_record_components(api)
    api.register_blueprint(blueprint)
