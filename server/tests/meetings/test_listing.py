from datetime import UTC, datetime, timedelta

import pytest

from tests.support.factories import create_meeting
from tests.support.meetings import post_meeting

DAY_START = datetime(2027, 1, 11, tzinfo=UTC)


def list_meetings(client, scope, **query):
    query_string = {"scope": scope, "dayStart": DAY_START.isoformat(), **query}
    return client.get("/meetings", query_string=query_string).json


def list_titles(page):
    return [meeting["title"] for meeting in page["items"]]


@pytest.fixture
def _create_meetings(organizer_client):
    user = organizer_client.user
    for title, hours in [("tomorrow", 30), ("today", 0), ("yesterday", -1), ("last week", -168)]:
        create_meeting(user, title=title, starts_at=DAY_START + timedelta(hours=hours))
    create_meeting(user, title="draft", starts_at=None)
    create_meeting(user, title="undated", starts_at=None, agenda_sent_at=DAY_START)


@pytest.mark.usefixtures("_create_meetings")
@pytest.mark.parametrize(
    ("scope", "expected_titles"),
    [
        ("upcoming", ["undated", "today", "tomorrow"]),
        ("past", ["yesterday", "last week"]),
        ("drafts", ["draft"]),
        ("organized", ["tomorrow", "today", "yesterday", "last week", "undated"]),
    ],
)
def test_scope_selects_and_orders_meetings(organizer_client, scope, expected_titles):
    assert list_titles(list_meetings(organizer_client, scope)) == expected_titles


@pytest.mark.usefixtures("_create_meetings")
def test_cursor_continues_the_list(organizer_client):
    cursor = list_meetings(organizer_client, "upcoming", limit=2)["nextCursor"]

    page = list_meetings(organizer_client, "upcoming", limit=2, cursor=cursor)

    assert (list_titles(page), page["nextCursor"]) == (["tomorrow"], None)


@pytest.mark.usefixtures("_create_meetings")
def test_outsider_has_no_meetings(outsider_client):
    page = list_meetings(outsider_client, "upcoming")

    assert (page["items"], page["draftCount"], page["hasMeetings"]) == ([], 0, False)


def test_empty_scope_reports_meetings_in_other_scopes(organizer_client):
    create_meeting(organizer_client.user, starts_at=None)

    page = list_meetings(organizer_client, "upcoming")

    assert (page["items"], page["draftCount"], page["hasMeetings"]) == ([], 1, True)


def test_organized_scope_excludes_invitations(organizer_client, participant_client):
    create_meeting(organizer_client.user, [participant_client.user])

    assert list_meetings(participant_client, "organized")["items"] == []


def test_imported_meetings_are_listed_for_their_organizer_only(organizer_client, outsider_client):
    post_meeting(organizer_client)
    people = [{"email": outsider_client.user.email}]
    post_meeting(
        organizer_client, calendarEventRef="7@2027", calendarSeriesRef="7", participants=people
    )

    items = organizer_client.get("/imported-meetings").json["items"]

    assert [(each["calendarEventRef"], each["calendarSeriesRef"]) for each in items] == [
        ("7@2027", "7")
    ]
    assert outsider_client.get("/imported-meetings").json["items"] == []
