"""The Celery application. Each task runs inside a Flask application context."""

from celery import Celery, Task
from flask import Flask

DEFAULT_QUEUE = "tasks"
# Catalog jobs take minutes. On their own queue, they cannot delay a sign-in code.
CATALOG_QUEUE = "catalog"
CATALOG_TASK_PATTERNS = ("fretleaf.catalog.*", "fretleaf.uploads.*")
# With one retry, an unresponsive Redis gives a 503 well within the app's 10 s timeout.
REDIS_TIMEOUT_SECONDS = 1
# An unacknowledged job is delivered again after this time, which must exceed every retry delay.
VISIBILITY_TIMEOUT_SECONDS = 600


def register_task_queue(app: Flask) -> None:
    class AppContextTask(Task):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, broker=app.config["REDIS_URL"])
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
        },
        task_default_queue=DEFAULT_QUEUE,
        task_queues={name: {"routing_key": name} for name in (DEFAULT_QUEUE, CATALOG_QUEUE)},
        task_routes={pattern: {"queue": CATALOG_QUEUE} for pattern in CATALOG_TASK_PATTERNS},
        task_publish_retry_policy={"max_retries": 1},
        task_ignore_result=True,
    )
    celery.set_default()
    app.extensions["celery"] = celery
