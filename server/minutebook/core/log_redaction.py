"""Keeps tokens and users' text out of the log records that libraries write."""

import logging
import re
import traceback

import psycopg

# Flask and gunicorn log the URL of a failed request. A UUID, with 36 characters, is kept.
TOKEN_OR_QUERY_STRING = re.compile(r"(?<=/)[\w.%-]{40,}|(?<=\?)\S+")


def redact_record(record: logging.LogRecord) -> bool:
    record.msg = TOKEN_OR_QUERY_STRING.sub("[redacted]", record.getMessage())
    record.args = None
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = format_traceback(error)
        record.exc_info = None
    return True


def format_traceback(error: BaseException) -> str:
    """Format error and its causes without their messages, which can quote a row or an input."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return "\n".join(format_exception(each) for each in reversed(chain))


def format_exception(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    summary = f"{type(error).__module__}.{type(error).__name__}"
    if isinstance(error, psycopg.Error):
        summary += f" sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
    return f"Traceback (most recent call last):\n{frames}{summary}"
