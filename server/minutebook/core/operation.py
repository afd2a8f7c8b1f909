"""The decorator that declares and runs an API operation."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import wraps
from typing import Any

import orjson
from flask import Response, request
from marshmallow import Schema

from minutebook.accounts.sessions import authenticate_request, get_current_user
from minutebook.core.database import db
from minutebook.core.idempotency import record_request_key
from minutebook.core.request_data import load_form, load_json_body, load_query
from minutebook.core.serialization import Serializer, build_serializer

API_PREFIX = "/api/v1"

View = Callable[..., Any]


@dataclass(frozen=True)
class Operation:
    """A route's declaration, from which openapi.json is generated."""

    body: Schema | None
    form: Schema | None
    query: Schema | None
    response: Schema | None
    serialize_response: Serializer | None
    media_type: str | None
    status: int
    errors: Sequence[int]
    is_public: bool
    is_queued: bool
    has_etag: bool


def api_operation(
    *,
    body: type[Schema] | None = None,
    form: type[Schema] | None = None,
    query: type[Schema] | None = None,
    response: type[Schema] | None = None,
    media_type: str | None = None,
    status: int = 200,
    errors: Sequence[int] = (),
    is_public: bool = False,
    is_queued: bool = False,
    get_etag: Callable[..., str | None] | None = None,
) -> Callable[[View], View]:
    """Authenticate, validate, call the view, serialize its result and commit.

    The view receives the loaded body, form and query as keyword arguments of those names.
    It returns what the response schema dumps, a Response if media_type is set, or None for 204.
    is_queued marks a write from the app's queue, which is ignored when its Idempotency-Key repeats.
    get_etag receives the path parameters; the view is not called when its result is unchanged.
    """
    operation = Operation(
        body=body() if body else None,
        form=form() if form else None,
        query=query() if query else None,
        response=response() if response else None,
        serialize_response=build_serializer(response()) if response else None,
        media_type=media_type,
        status=status if response or media_type else 204,
        errors=errors,
        is_public=is_public,
        is_queued=is_queued,
        has_etag=get_etag is not None,
    )

    def decorate_view(view: View) -> View:
        @wraps(view)
        def run_operation(**path_parameters: Any) -> Response:
            if not is_public:
                authenticate_request()
            if is_queued and not record_request_key(get_current_user().id):
                return Response(status=204)
            etag = get_etag(**path_parameters) if get_etag else None
            if etag and request.if_none_match.contains_weak(etag):
                http_response = Response(status=304)
            else:
                result = view(**path_parameters, **load_arguments(operation))
                db.session.flush()
                http_response = build_response(operation, result)
            if etag:
                http_response.set_etag(etag)
            db.session.commit()
            return http_response

        vars(run_operation)["operation"] = operation
        return run_operation

    return decorate_view


def get_operation(view: View) -> Operation | None:
    return vars(view).get("operation")


def load_arguments(operation: Operation) -> dict[str, Any]:
    arguments = {}
    if operation.body:
        arguments["body"] = load_json_body(operation.body)
    if operation.form:
        # Receiving a file can take minutes, during which no connection may stay checked out.
        db.session.commit()
        arguments["form"] = load_form(operation.form)
    if operation.query:
        arguments["query"] = load_query(operation.query)
    return arguments


def build_response(operation: Operation, result: Any) -> Response:
    if isinstance(result, Response):
        return result
    if operation.serialize_response is None:
        return Response(status=204)
    body = orjson.dumps(operation.serialize_response(result))
    return Response(body, operation.status, mimetype="application/json")
