"""The development app: the production app with stand-ins handed in."""

from flask import Flask
from flask_cors import CORS

import minutebook
from dev.receipt_verifier import FakeReceiptVerifier
from dev.seed.command import seed_database


def create_app() -> Flask:
    app = minutebook.create_app(receipt_verifier=FakeReceiptVerifier())
    # The browser preview runs on another port than the API.
    CORS(app, expose_headers=["ETag", "X-Server-Time", "Content-Disposition"], max_age=3600)
    app.cli.add_command(seed_database)
    return app
