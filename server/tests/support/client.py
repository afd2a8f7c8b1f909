"""An API client that checks every response against the OpenAPI document."""

from functools import cache

from jsonschema import Draft202012Validator
from werkzeug.exceptions import HTTPException

from minutebook.accounts.sessions import create_session_token
from minutebook.core.database import db
from minutebook.core.openapi import build_openapi_document, convert_rule_to_path
from minutebook.core.operation import API_PREFIX

get_openapi_document = cache(build_openapi_document)


class ApiClient:
    """Paths are relative to prefix. Pass prefix="" for the pages outside the API."""

    def __init__(self, app, user=None, prefix=API_PREFIX):
        self.app = app
        self.user = user
        self.prefix = prefix
        self.token = create_session_token(user) if user else None

    def get(self, path, **kwargs):
        return self.request("GET", path, **kwargs)

    def post(self, path, **kwargs):
        return self.request("POST", path, **kwargs)

    def put(self, path, **kwargs):
        return self.request("PUT", path, **kwargs)

    def patch(self, path, **kwargs):
        return self.request("PATCH", path, **kwargs)

    def delete(self, path, **kwargs):
        return self.request("DELETE", path, **kwargs)

    def request(self, method, path, headers=None, **kwargs):
        # The commit shows the test's records to the request and expires them, so that the test
        # then reads what the request wrote.
        db.session.commit()
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        with self.app.app_context():
            response = self.app.test_client().open(
                self.prefix + path, method=method, headers=authorization | (headers or {}), **kwargs
            )
        validate_response(self.app, response)
        return response


def validate_response(app, response):
    request = response.request
    if not request.path.startswith(API_PREFIX):
        return
    try:
        rule, _ = app.url_map.bind("").match(request.path, request.method, return_rule=True)
    except HTTPException:
        return
    document = get_openapi_document(app)
    operation = document["paths"][convert_rule_to_path(rule.rule)][request.method.lower()]
    declared_response = operation["responses"].get(str(response.status_code))
    assert declared_response, f"{rule} does not declare status {response.status_code}"
    if content := declared_response.get("content", {}).get("application/json"):
        schema = content["schema"] | {"components": document["components"]}
        Draft202012Validator(schema).validate(response.json)
