"""Production settings. Gunicorn reads this file from the working directory."""

import os

wsgi_app = "fretleaf.app:create_app()"

# Each signed-in device holds a WebSocket open, which would occupy a thread of a threaded worker.
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))

# Its default path is shared by every Gunicorn that the same user runs.
control_socket_disable = True

accesslog = "-"
# Omits the query string and the headers, so that no token or search text is logged.
# The path is percent-decoded; its repr keeps a newline from forging a log line.
access_log_format = "%(t)s %(h)s %(m)s %(U)r %(s)s %(B)s bytes %(M)s ms"
