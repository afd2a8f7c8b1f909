"""Marshmallow fields that normalize input and reject what PostgreSQL cannot store."""

import re
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Any

from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields, validate

MIN_YEAR = 1970
MAX_YEAR = 2199
MAX_EMAIL_LENGTH = 254

NUL_OR_SURROGATE = re.compile("[\x00\ud800-\udfff]")


class Text(fields.String):
    """Trimmed text. Line breaks become spaces unless is_multiline; blank is None if allow_none."""

    def __init__(
        self, max_length: int, *, min_length: int = 1, is_multiline: bool = False, **kwargs: Any
    ) -> None:
        self.is_multiline = is_multiline
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        if self.allow_none and isinstance(value, str) and not value.strip():
            return None
        return super().deserialize(value, *args, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if NUL_OR_SURROGATE.search(text):
            raise ValidationError("Contains a NUL character or a lone surrogate.")
        separator = "\n" if self.is_multiline else " "
        return separator.join(text.strip().splitlines())


class EmailAddress(Text):
    """A trimmed, lower-cased address. No DNS lookup is made."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_EMAIL_LENGTH, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if len(text) > MAX_EMAIL_LENGTH:
            raise ValidationError(f"Longer than {MAX_EMAIL_LENGTH} characters.")
        try:
            return validate_email(text.lower(), check_deliverability=False).normalized
        except EmailNotValidError as error:
            raise ValidationError(str(error)) from error


class Instant(fields.AwareDateTime):
    """An ISO 8601 time with an offset, serialized in UTC as JavaScript's toISOString does."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_instant(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, *args, **kwargs)
        validate_year(instant)
        return instant.astimezone(UTC)


class CalendarDate(fields.Date):
    """A YYYY-MM-DD date, which has no time zone."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate_year, **kwargs)


class BoundedInteger(fields.Integer):
    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(minimum, maximum), **kwargs)


class Choice(fields.Enum[StrEnum]):
    def __init__(self, enum: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)

    def _serialize(self, value: str | None, *args: Any, **kwargs: Any) -> str | None:
        # A value that was read from a JSON column is a plain string, not a member of the enum.
        return None if value is None else str(value)


class UploadedFile(fields.Raw):
    """A part of a multipart body, loaded as werkzeug's FileStorage."""


def format_instant(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(f"year={value.year} is outside {MIN_YEAR} to {MAX_YEAR}.")
