from uuid import uuid4

import pytest

from minutebook.agenda_templates.models import MAX_TEMPLATES, Template
from tests.support.factories import store_record

ITEMS = [
    {"title": "Stalls", "minutes": 20},
    {"title": "Volunteers", "minutes": 15},
    {"title": "Publicity", "minutes": 0},
]


def create_template(owner):
    return store_record(Template(owner_id=owner.id, name="Monthly board", items=ITEMS))


def put_template(client, template_id, **values):
    body = {"name": "Fair planning", "items": ITEMS} | values
    return client.put(f"/templates/{template_id}", json=body)


def list_names(response):
    return [template["name"] for template in response.json["items"]]


def test_free_account_saves_items_in_order(participant_client):
    put_template(participant_client, uuid4())

    [template] = participant_client.get("/templates").json["items"]

    assert template["items"] == ITEMS


def test_newest_template_is_first(organizer_client):
    create_template(organizer_client.user)

    response = put_template(organizer_client, uuid4())

    assert list_names(response) == ["Fair planning", "Monthly board"]


def test_existing_id_replaces_the_template(organizer_client):
    template = create_template(organizer_client.user)

    response = put_template(organizer_client, template.id, items=ITEMS[::-1])

    assert response.json["items"] == [
        {"id": str(template.id), "name": "Fair planning", "items": ITEMS[::-1]}
    ]


def test_deleted_template_is_not_listed(organizer_client):
    template = create_template(organizer_client.user)

    assert list_names(organizer_client.delete(f"/templates/{template.id}")) == []


def test_only_the_owner_has_access(organizer_client, outsider_client):
    template = create_template(organizer_client.user)

    assert list_names(outsider_client.get("/templates")) == []
    assert put_template(outsider_client, template.id).status_code == 404
    assert outsider_client.delete(f"/templates/{template.id}").status_code == 404
    assert template.name == "Monthly board"


@pytest.mark.parametrize(
    "values",
    [
        {"name": " "},
        {"name": "x" * 121},
        {"items": []},
        {"items": [ITEMS[0]] * 201},
        {"items": [{"title": "Stalls", "minutes": 241}]},
        {"items": [{"title": "\x00", "minutes": 5}]},
    ],
)
def test_invalid_template_is_refused(organizer_client, values):
    response = put_template(organizer_client, uuid4(), **values)

    assert response.json["error"]["code"] == "invalid_request"


def test_limit_refuses_a_new_template_but_not_an_edit(organizer_client):
    templates = [create_template(organizer_client.user) for _ in range(MAX_TEMPLATES)]

    assert put_template(organizer_client, uuid4()).json["error"]["code"] == "template_limit"
    assert put_template(organizer_client, templates[0].id).status_code == 200
