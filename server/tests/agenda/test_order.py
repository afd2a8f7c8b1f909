import pytest

from minutebook.agenda.models import AgendaProposal
from tests.support.factories import (
    carry_tasks,
    create_agenda_item,
    create_meeting,
    create_task,
    store_record,
)
from tests.support.meetings import list_item_titles, post_follow_up

APPROVAL = "Approve the previous minutes"
OPENING_TITLES = [
    ["Call to order", "Roll call", "Apologies for absence", "Minutes and matters arising"],
    ["1. WELCOME and apologies", "Conflicts of interest", "Last year’s minutes and accounts"],
    ["Opening prayer", "Check-in"],
    ["Apertura de la sesión", "Bienvenida y cuórum", "Lectura y aprobación del acta anterior"],
    ["Ouverture de la séance", "Accueil et excusés", "Approbation du procès-verbal"],
    ["Saluti e numero legale", "Preghiera iniziale", "Verbale precedente e comunicazioni"],
]
PREVIOUS_MINUTES_TITLES = [
    *["Previous minutes", "Acta anterior", "Compte rendu précédent", "Verbale precedente"],
    *["Last year’s minutes", "Acta del año anterior"],
    *["Compte rendu de l’an dernier", "Verbale dell’anno scorso"],
    *["Minutes of the last meeting", "APPROVAL OF THE  PREVIOUS MINUTES.", APPROVAL],
]
CLOSING_TITLES = [
    ["Any other business", "Date of next meeting", "Closing prayer"],
    ["A.O.B.", "Adjournment"],
    ["Ruegos y preguntas", "Fecha de la próxima reunión", "Oración final"],
    ["Questions diverses", "Date de la prochaine reunion", "Clôture"],
    ["Varie ed eventuali", "Data della prossima riunione", "Chiusura"],
]


@pytest.fixture
def previous(organizer_client):
    """A meeting with an open task."""
    return create_task(create_meeting(organizer_client.user)).meeting


def create_items(meeting, titles):
    for title in titles:
        create_agenda_item(meeting, title=title)


def build_items(titles):
    return [{"title": title} for title in titles]


def accept_proposal(client, titles):
    meeting = create_meeting(client.user)
    create_items(meeting, titles)
    proposal = store_record(
        AgendaProposal(meeting_id=meeting.id, proposer=client.user, title="Racks")
    )
    return client.post(f"/meetings/{meeting.id}/proposals/{proposal.id}/accept")


@pytest.mark.parametrize("titles", [[], *OPENING_TITLES])
def test_generated_items_follow_the_opening_items(organizer_client, previous, titles):
    create_items(previous, [*titles, "Budget"])

    response = post_follow_up(
        organizer_client, previous.id, repeatsAgenda=True, approvesMinutes=True
    )

    assert list_item_titles(response) == [*titles, APPROVAL, "Open tasks", "Budget"]


@pytest.mark.parametrize("title", PREVIOUS_MINUTES_TITLES)
def test_previous_minutes_item_becomes_the_approval_item(organizer_client, previous, title):
    create_agenda_item(previous, title=title, presenter="June", minutes=3)
    create_agenda_item(previous, title="Budget")

    response = post_follow_up(
        organizer_client, previous.id, repeatsAgenda=True, approvesMinutes=True
    )

    assert list_item_titles(response) == [APPROVAL, "Open tasks", "Budget"]
    item = response.json["agendaItems"][0]
    assert (item["kind"], item["presenter"], item["minutes"]) == ("approveMinutes", "June", 3)


@pytest.mark.parametrize(
    ("title", "expected_titles"),
    [
        ("Previous minutes", [APPROVAL]),
        (
            "Previous minutes and matters arising",
            ["Previous minutes and matters arising", APPROVAL],
        ),
        ("Last year’s minutes", ["Last year’s minutes", APPROVAL]),
    ],
)
def test_new_agenda_keeps_items_about_anything_else(
    organizer_client, previous, title, expected_titles
):
    response = post_follow_up(
        organizer_client, previous.id, agendaItems=build_items([title]), approvesMinutes=True
    )

    assert list_item_titles(response) == [*expected_titles, "Open tasks"]


def test_previous_minutes_item_is_unchanged_without_approval(organizer_client, previous):
    create_agenda_item(previous, title="Previous minutes")

    response = post_follow_up(organizer_client, previous.id, repeatsAgenda=True)

    assert list_item_titles(response) == ["Previous minutes", "Open tasks"]


def test_repeated_agenda_keeps_open_tasks_at_its_position(organizer_client, previous):
    create_items(previous, ["Welcome", "Budget"])
    carry_tasks(previous, [create_task(create_meeting(organizer_client.user))])
    create_agenda_item(previous, title="Roof", is_deferred=True)

    response = post_follow_up(organizer_client, previous.id, repeatsAgenda=True)

    assert list_item_titles(response) == ["Welcome", "Budget", "Open tasks", "Roof"]


def test_deferred_item_follows_the_opening_of_a_new_agenda(organizer_client, previous):
    create_agenda_item(previous, title="Roof", is_deferred=True)

    response = post_follow_up(
        organizer_client, previous.id, agendaItems=build_items(["Welcome", "Budget"])
    )

    assert list_item_titles(response) == ["Welcome", "Open tasks", "Roof", "Budget"]


def test_item_deferred_later_follows_the_opening(organizer_client, previous):
    items = build_items(["Welcome", "Budget"])
    meeting_id = post_follow_up(organizer_client, previous.id, agendaItems=items).json["id"]
    create_agenda_item(previous, title="Roof", is_deferred=True)

    organizer_client.post(f"/meetings/{previous.id}/finish")

    response = organizer_client.get(f"/meetings/{meeting_id}")
    assert list_item_titles(response) == ["Welcome", "Open tasks", "Roof", "Budget"]


def test_tasks_carried_later_follow_the_opening(organizer_client, previous):
    meeting = create_meeting(organizer_client.user, previous_meeting_id=previous.id)
    create_items(meeting, ["Welcome", "Budget"])

    response = organizer_client.post(f"/meetings/{meeting.id}/carried-tasks")

    assert list_item_titles(response) == ["Welcome", "Open tasks", "Budget"]


@pytest.mark.parametrize("titles", [[], *CLOSING_TITLES])
def test_accepted_proposal_precedes_the_closing_items(organizer_client, titles):
    response = accept_proposal(organizer_client, ["Budget", *titles])

    assert list_item_titles(response) == ["Budget", "Racks", *titles]


def test_closing_word_before_other_business_is_ignored(organizer_client):
    response = accept_proposal(organizer_client, ["Closing the old account", "Budget"])

    assert list_item_titles(response) == ["Closing the old account", "Budget", "Racks"]
