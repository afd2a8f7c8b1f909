"""gunicorn reads this file when it starts in this directory. Command-line options override it."""

import gc
import os

wsgi_app = "minutebook:create_app()"
bind = "127.0.0.1:8000"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", 2))
# A thread uses one database connection, and SQLAlchemy's pool has at most 15 per process.
threads = 8
# After a response that left the request's body unread, such as a 401, gunicorn 26 can drop the
# next request on the same connection. The proxy keeps the clients' connections open instead.
keepalive = 0
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    """Shorten the pauses for garbage collection."""
    # The loaded app is never garbage, so collections need not traverse it.
    gc.freeze()
    # With the default of 700 allocations, one long response would cause dozens of collections.
    gc.set_threshold(50_000)
