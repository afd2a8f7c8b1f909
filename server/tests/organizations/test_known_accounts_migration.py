from alembic import command
from alembic.config import Config
from sqlalchemy import select

from minutebook.agenda.models import AgendaProposal
from minutebook.core.database import db
from minutebook.organizations.models import KnownAccount
from minutebook.tasks.models import CommentChannel
from tests.support import factories


def test_upgrade_records_only_the_accounts_that_have_written(database_url, pytestconfig):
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
    db.session.commit()
    config = Config(
        pytestconfig.rootpath / "alembic.ini", attributes={"database_url": database_url}
    )
    command.downgrade(config, "0002")

    command.upgrade(config, "head")

    rows = db.session.execute(select(KnownAccount.organization_id, KnownAccount.user_id))
    assert set(rows) == {(meeting.organization_id, users[name].id) for name in expected_names}
