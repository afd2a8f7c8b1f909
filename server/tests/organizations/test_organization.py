from datetime import UTC, datetime

import pytest

from tests.support.factories import add_member


def test_admin_changes_name_time_zone_and_language(admin_client, path):
    changes = {"name": "Chœur Saint-Éloi", "timeZone": "Europe/Paris", "language": "fr"}

    admin_client.patch(path, json=changes)

    assert admin_client.get("/me").json["organization"].items() >= changes.items()


def test_blank_name_clears_it(admin_client, path):
    admin_client.user.organization.name = "Riverside"

    assert admin_client.patch(path, json={"name": " "}).json["name"] is None


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "../etc/passwd", "", "\x00"])
def test_unknown_time_zone_is_refused(admin_client, path, time_zone):
    response = admin_client.patch(path, json={"timeZone": time_zone})

    assert list(response.json["error"]["fields"]) == ["timeZone"]


def test_member_cannot_change_the_organization(member_client, path):
    assert member_client.patch(path, json={"name": "Mine"}).status_code == 403


def test_outsider_cannot_see_the_organization(outsider_client, path):
    assert outsider_client.get(path).status_code == 404


def test_user_selects_another_of_their_organizations(admin_client, outsider_client, path):
    add_member(admin_client.user.organization, outsider_client.user)

    response = outsider_client.post(f"{path}/select")

    assert response.json["organization"]["id"] == str(admin_client.user.organization_id)


def test_outsider_cannot_select_the_organization(outsider_client, path):
    assert outsider_client.post(f"{path}/select").status_code == 404


def test_memberships_have_role_and_member_count(admin_client, outsider_client):
    add_member(admin_client.user.organization, outsider_client.user)

    items = outsider_client.get("/organizations").json["items"]

    assert [(each["role"], each["memberCount"]) for each in items] == [("admin", 1), ("member", 2)]


@pytest.mark.parametrize(("month", "expected_offset"), [(1, "UTC"), (7, "UTC+01:00")])
def test_time_zone_has_translated_names_and_current_offset(
    time_machine, request, month, expected_offset
):
    time_machine.move_to(datetime(2027, month, 15, tzinfo=UTC))

    items = request.getfixturevalue("admin_client").get("/time-zones?language=fr").json["items"]

    london = next(each for each in items if each["id"] == "Europe/London")
    assert (london["city"], london["country"]) == ("Londres", "Royaume-Uni")
    assert london["offset"] == expected_offset


@pytest.mark.parametrize(
    ("stored_id", "expected_id"),
    [
        ("Asia/Calcutta", "Asia/Kolkata"),
        ("Europe/Oslo", "Europe/Oslo"),
        ("GMT", "UTC"),
        ("UTC", "UTC"),
    ],
)
def test_stored_time_zone_is_returned_with_its_listed_id(
    admin_client, path, stored_id, expected_id
):
    admin_client.user.organization.time_zone = stored_id

    assert admin_client.get(path).json["timeZone"] == expected_id
