from datetime import timedelta

import pytest

from minutebook.core.clock import get_current_time
from tests.support.factories import create_meeting, create_task
from tests.support.mailer import get_text
from tests.support.task_emails import OWNER, add_comment, change_task, deliver_after_delay


@pytest.fixture
def task(organizer_client, participant_client):
    meeting = create_meeting(organizer_client.user, [participant_client.user])
    return create_task(meeting, owner_email=OWNER)


@pytest.mark.parametrize(
    ("changes", "expected_line"),
    [
        ({"status": "done"}, "Ada Okafor marked the task as done."),
        ({"status": "cancelled"}, "Ada Okafor cancelled the task."),
        ({"dueDate": "2027-03-10"}, "Ada Okafor changed the due date to Wednesday, 10 March 2027."),
    ],
)
def test_owner_is_told_of_a_change(organizer_client, task, mailer, changes, expected_line):
    change_task(organizer_client, task.id, **changes)

    [message] = deliver_after_delay(mailer)

    assert message["To"] == OWNER
    assert expected_line in get_text(message)


def test_title_change_sends_nothing(organizer_client, task, mailer):
    change_task(organizer_client, task.id, title="Book the big hall")

    assert deliver_after_delay(mailer) == []


def test_undone_change_sends_nothing(organizer_client, task, mailer):
    change_task(organizer_client, task.id, status="done")
    change_task(organizer_client, task.id, status="open")

    assert deliver_after_delay(mailer) == []


def test_comment_goes_to_the_owner_and_the_creator(participant_client, task, mailer):
    add_comment(participant_client, task.id, "The key is with June.")

    messages = deliver_after_delay(mailer)

    assert {message["To"] for message in messages} == {OWNER, "ada@example.com"}
    assert "Sam Lind wrote:\n> The key is with June." in get_text(messages[0])


def test_creator_is_told_of_a_new_owner(participant_client, task, mailer):
    task.owner_email = participant_client.user.email
    change_task(participant_client, task.id, ownerEmail=OWNER)

    texts = {message["To"]: get_text(message) for message in deliver_after_delay(mailer)}

    assert f"Sam Lind gave the task to {OWNER}." in texts["ada@example.com"]
    assert "New task from Sam Lind" in texts[OWNER]


def test_email_quotes_the_five_newest_comments(organizer_client, task, mailer):
    for index in range(7):
        add_comment(organizer_client, task.id, f"Comment {index}")

    [message] = deliver_after_delay(mailer)

    assert "read 2 earlier comments.\n\nAda Okafor wrote:\n> Comment 2" in get_text(message)


def test_continuing_discussion_is_emailed_after_an_hour(
    organizer_client, task, mailer, time_machine
):
    add_comment(organizer_client, task.id, "First")
    time_machine.move_to(get_current_time() + timedelta(minutes=55))
    add_comment(organizer_client, task.id, "Second")

    assert len(deliver_after_delay(mailer, minutes=6)) == 1
