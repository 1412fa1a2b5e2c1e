from celery.schedules import crontab
from flask import Flask
from flask_smorest import Api

from fretleaf.catalog.commands import catalog_commands
from fretleaf.catalog.routes import blueprint
from fretleaf.catalog.tasks import rank_catalog

HOURLY = crontab(minute="0")


def register_catalog(app: Flask, api: Api) -> None:
    api.register_blueprint(blueprint)
    app.cli.add_command(catalog_commands)
    beat_schedule = app.extensions["celery"].conf.beat_schedule
    beat_schedule["rank-catalog"] = {"task": rank_catalog.name, "schedule": HOURLY}
