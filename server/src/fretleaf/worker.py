"""Entry point of the Celery worker: `celery --app fretleaf.worker worker`."""

from celery import Celery

from fretleaf.app import create_app

celery: Celery = create_app().extensions["celery"]
