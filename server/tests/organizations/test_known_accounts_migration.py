import pytest
from sqlalchemy import select

from minutebook.agenda.models import AgendaProposal
from minutebook.core.database import db
from minutebook.notes.models import NoteKind
from minutebook.organizations.known_accounts import record_known_account
from minutebook.organizations.models import KnownAccount
from minutebook.tasks.models import CommentChannel
from tests.support import factories
from tests.support.minutes import create_finished_meeting, get_minutes, send_minutes


def test_upgrade_records_only_the_accounts_that_have_written(repeat_migrations):
    expected_names = ["organizer", "author", "uploader", "proposer", "creator", "commenter"]
    hidden_names = ["participant", "private_author", "email_commenter"]
    users = {name: factories.create_user() for name in expected_names + hidden_names}
    meeting = factories.create_meeting(users["organizer"], [users["participant"]])
    factories.create_note(meeting, users["author"])
    factories.create_note(meeting, users["private_author"], is_private=True)
    factories.create_document(meeting, users["uploader"])
    factories.store_record(
        AgendaProposal(meeting_id=meeting.id, proposer=users["proposer"], title="Roof")
    )
    task = factories.create_task(meeting, users["creator"], owner_email=users["participant"].email)
    factories.create_comment(task, author_email=users["commenter"].email)
    factories.create_comment(
        task, author_email=users["email_commenter"].email, via=CommentChannel.EMAIL
    )

    repeat_migrations("0002")

    rows = db.session.execute(select(KnownAccount.organization_id, KnownAccount.user_id))
    assert set(rows) == {(meeting.organization_id, users[name].id) for name in expected_names}


@pytest.mark.parametrize("is_participant", [True, False])
def test_sent_minutes_that_name_an_account_have_not_changed(
    organizer_client, repeat_migrations, is_participant
):
    owner = factories.create_user(name="Sam Lind")
    meeting = create_finished_meeting(organizer_client.user, [owner] if is_participant else [])
    if not is_participant:
        factories.create_note(meeting, kind=NoteKind.TASK, owner_email=owner.email)
    # Before revision 0003, minutes named every account.
    record_known_account(owner, meeting.organization_id)
    send_minutes(organizer_client, meeting)

    repeat_migrations("0002")

    assert get_minutes(organizer_client, meeting)["hasChangedSinceSent"] is False


def test_upgrade_omits_an_account_created_after_the_minutes(organizer_client, repeat_migrations):
    meeting = create_finished_meeting(organizer_client.user)
    factories.create_note(meeting, kind=NoteKind.TASK, owner_email="sam@example.com")
    send_minutes(organizer_client, meeting)
    factories.create_user(email="sam@example.com", name="Sam Lind")

    repeat_migrations("0002")

    assert db.session.scalars(select(KnownAccount.user_id)).all() == [organizer_client.user.id]
