"""Settings, read from the environment."""

from dataclasses import dataclass
from datetime import timedelta

from environs import Env, validate
from flask import current_app

MIN_SECRET_KEY_LENGTH = 32
DEFAULT_TASK_EMAIL_DELAY_SECONDS = 900


@dataclass(frozen=True)
class Settings:
    database_url: str
    secret_key: str
    public_url: str
    smtp_url: str
    mail_from: str
    support_email: str
    storage_url: str
    task_email_delay: timedelta = timedelta(seconds=DEFAULT_TASK_EMAIL_DELAY_SECONDS)
    trusted_proxy_count: int = 0


def load_settings() -> Settings:
    """Read the environment. Raises EnvValidationError, which lists every invalid variable."""
    env = Env(eager=False)
    database_url = env.str("DATABASE_URL")
    secret_key = env.str("SECRET_KEY", validate=validate.Length(min=MIN_SECRET_KEY_LENGTH))
    public_url = env.str("PUBLIC_URL", validate=validate.URL(require_tld=False))
    smtp_url = env.str("SMTP_URL", validate=validate.Regexp(r"smtp(s|\+starttls)?://"))
    mail_from = env.str("MAIL_FROM", validate=validate.Email())
    support_email = env.str("SUPPORT_EMAIL", None, validate=validate.Email())
    storage_url = env.str("STORAGE_URL", validate=validate.Regexp(r"(file|s3)://"))
    delay_seconds = env.int("TASK_EMAIL_DELAY_SECONDS", DEFAULT_TASK_EMAIL_DELAY_SECONDS)
    trusted_proxy_count = env.int("TRUSTED_PROXY_COUNT", 0)
    env.seal()
    return Settings(
        database_url=database_url,
        secret_key=secret_key,
        public_url=public_url.rstrip("/"),
        smtp_url=smtp_url,
        mail_from=mail_from,
        support_email=support_email or mail_from,
        storage_url=storage_url,
        task_email_delay=timedelta(seconds=delay_seconds),
        trusted_proxy_count=trusted_proxy_count,
    )


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
