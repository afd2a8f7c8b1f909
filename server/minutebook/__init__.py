"""The Minutebook server."""

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from minutebook.billing.commands import grant_pro, revoke_pro
from minutebook.billing.receipts import ReceiptVerifier
from minutebook.blueprints import BLUEPRINTS
from minutebook.core.config import Settings, load_settings
from minutebook.core.database import configure_database
from minutebook.core.date_formats import register_date_filters
from minutebook.core.errors import register_error_handlers
from minutebook.core.openapi import generate_openapi
from minutebook.core.request_log import configure_request_log
from minutebook.core.translation import configure_translation
from minutebook.mail.mailer import Mailer, SmtpMailer
from minutebook.reminders.commands import send_reminders
from minutebook.worker import run_worker

MAX_JSON_BODY_BYTES = 1024 * 1024


def create_app(
    settings: Settings | None = None,
    *,
    mailer: Mailer | None = None,
    receipt_verifier: ReceiptVerifier | None = None,
) -> Flask:
    settings = settings or load_settings()
    app = Flask(__name__)
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.extensions["settings"] = settings
    app.extensions["mailer"] = mailer or SmtpMailer(settings.smtp_url)
    app.extensions["receipt_verifier"] = receipt_verifier
    # Flask documents this assignment as the way to add WSGI middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]

    configure_request_log(app)
    configure_database(app, settings.database_url)
    configure_translation(app)
    register_date_filters(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(generate_openapi)
    app.cli.add_command(grant_pro)
    app.cli.add_command(revoke_pro)
    app.cli.add_command(run_worker)
    app.cli.add_command(send_reminders)
    return app
