"""The time zones that an organization can select, with their names from CLDR."""

from datetime import timedelta, timezone
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location, get_timezone_name

from minutebook.core.clock import get_current_time
from minutebook.core.database import JsonObject
from minutebook.core.translation import Language

list_time_zones = cache(available_timezones)


def normalize_time_zone(zone_id: str) -> str:
    """Return the id that the list has for zone_id. Phones report aliases such as Asia/Calcutta."""
    canonical_id = get_global("zone_aliases").get(zone_id, zone_id)
    return "UTC" if canonical_id in {"Etc/UTC", "Etc/GMT"} else canonical_id


def describe_time_zones(language: Language) -> list[JsonObject]:
    """Return the values for TimeZoneSchema: UTC, and each zone that belongs to a country."""
    now = get_current_time()
    return [
        values | {"offset": str(timezone(now.astimezone(zone).utcoffset() or timedelta()))}
        for zone, values in list_named_zones(language)
    ]


@cache
def list_named_zones(language: Language) -> list[tuple[ZoneInfo, JsonObject]]:
    locale = Locale(language)
    territories = get_global("zone_territories")
    zone_ids = {"UTC"} | {each for each in territories if not each.startswith("Etc/")}
    zones = [ZoneInfo(each) for each in sorted(zone_ids & list_time_zones())]
    return [
        (
            zone,
            {
                "id": zone.key,
                "city": get_timezone_location(zone, locale, return_city=True).split("/")[-1],
                "country": locale.territories.get(territories.get(zone.key, "")),
                "name": get_timezone_name(zone, locale=locale, zone_variant="generic"),
            },
        )
        for zone in zones
    ]
