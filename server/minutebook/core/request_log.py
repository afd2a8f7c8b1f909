"""Request ids, the access log, and the headers that every response carries."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

from minutebook.core.log_redaction import redact_record

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"

logger = logging.getLogger(__name__)


def configure_request_log(app: Flask) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    handler.addFilter(redact_record)
    logging.getLogger("gunicorn.error").addFilter(redact_record)
    logging.basicConfig(format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("minutebook").setLevel(logging.INFO)
    app.before_request(start_request)
    app.after_request(finish_request)


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def start_request() -> None:
    g.request_id = uuid4().hex
    g.started_at = time.perf_counter()


def finish_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    response.headers["X-Server-Time"] = str(round(time.time() * 1000))
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Cache-Control"] = "no-store"
    # The route pattern is logged instead of the URL, which can contain a token or a search query.
    route = request.url_rule.rule if request.url_rule else "-"
    duration_ms = (time.perf_counter() - g.started_at) * 1000
    logger.info("%s %s %d %.1f ms", request.method, route, response.status_code, duration_ms)
    return response
