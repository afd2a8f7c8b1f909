"""The API's one error shape, and the handlers that produce it."""

from typing import Literal

from flask import Flask, Response, current_app, jsonify
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException, InternalServerError

ErrorCode = Literal[
    "agenda_item_limit",
    "already_member",
    "category_limit",
    "conflict",
    "document_limit",
    "document_too_large",
    "duplicate_name",
    "duplicate_participant",
    "forbidden",
    "internal_error",
    "invalid_code",
    "invalid_credentials",
    "invalid_receipt",
    "invalid_request",
    "meeting_cancelled",
    "meeting_finished",
    "meeting_not_finished",
    "member_limit",
    "minutes_approved",
    "minutes_changed",
    "not_found",
    "note_limit",
    "organization_limit",
    "participant_limit",
    "plan_required",
    "proposal_limit",
    "recipient_limit",
    "request_too_large",
    "service_unavailable",
    "storage_unavailable",
    "successor_required",
    "template_limit",
    "too_many_attempts",
    "trial_already_used",
    "unauthorized",
    "wrong_password",
]

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    404: "not_found",
    413: "request_too_large",
    500: "internal_error",
}


class ApiError(Exception):
    """An error response. message is for developers; the app translates code."""

    def __init__(
        self, status: int, code: ErrorCode, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.fields = fields or {}


def render_api_error(error: ApiError) -> Response:
    response = jsonify(error={"code": error.code, "message": str(error), "fields": error.fields})
    response.status_code = error.status
    return response


def render_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = ERROR_CODES_BY_STATUS.get(status, "invalid_request")
    return render_api_error(ApiError(status, code, error.description or error.name))


def render_conflict(error: Exception) -> Response:
    return render_api_error(ApiError(409, "conflict", "A concurrent request changed the record"))


def render_integrity_error(error: IntegrityError) -> Response:
    if isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
        return render_conflict(error)
    # PostgreSQL's detail line quotes the failing row, so only the first line is logged.
    current_app.logger.error("Constraint violation: %s", str(error.orig).splitlines()[0])
    return render_http_error(InternalServerError())


def render_database_outage(error: Exception) -> Response:
    current_app.logger.warning("Database unavailable: %s", str(error).splitlines()[0])
    return render_api_error(ApiError(503, "service_unavailable", "The database is unavailable"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(IntegrityError, render_integrity_error)
    app.register_error_handler(StaleDataError, render_conflict)
    app.register_error_handler(OperationalError, render_database_outage)
    app.register_error_handler(PoolTimeoutError, render_database_outage)
