"""The Celery application. Each task runs inside a Flask application context."""

from typing import Any

from celery import Celery, Task
from flask import Flask


def register_task_queue(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> Any:  # noqa: ANN401
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, broker=app.config["REDIS_URL"])
    celery.conf.task_ignore_result = True
    celery.conf.task_default_queue = f"{app.config['REDIS_KEY_PREFIX']}:tasks"
    celery.set_default()
    app.extensions["celery"] = celery
