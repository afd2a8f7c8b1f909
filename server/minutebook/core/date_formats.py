"""Dates and times for emails, minutes and pages, in the language that use_language selects."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_skeleton, format_time
from flask import Flask

from minutebook.core.translation import Language, current_language


def get_babel_locale() -> str:
    language = current_language.get()
    # Month names are always spelled out, so the day-first order is unambiguous in every region.
    return "en_GB" if language == Language.ENGLISH else language


def format_long_date(value: date) -> str:
    """Monday, 11 January 2027"""
    return format_date(value, "full", locale=get_babel_locale())


def format_short_date(value: date) -> str:
    """11 Jan 2027"""
    return format_skeleton("yMMMd", value, locale=get_babel_locale())


def format_local_time(instant: datetime, time_zone: str) -> str:
    """18:30"""
    return format_time(instant, "short", tzinfo=ZoneInfo(time_zone), locale=get_babel_locale())


def format_zone_abbreviation(local_time: datetime) -> str:
    """GMT, or UTC-03:00 where the time zone database has only a number such as -03."""
    abbreviation = local_time.strftime("%Z")
    if abbreviation.isalpha():
        return abbreviation
    offset = local_time.strftime("%z")
    return f"UTC{offset[:3]}:{offset[3:5]}"


def register_date_filters(app: Flask) -> None:
    for formatter in (format_long_date, format_short_date, format_local_time):
        app.add_template_filter(formatter)
