"""Removes a deleted account's address from the records that stay.

Access is granted by address, so whatever kept it would pass to the next account with that
address. Free text, such as a note, and stored versions of the minutes are not changed.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Update,
    case,
    delete,
    exists,
    func,
    literal,
    null,
    or_,
    select,
    update,
)

from minutebook.accounts.anonymous import ANONYMOUS_EMAILS, ANONYMOUS_NAMES_BY_EMAIL
from minutebook.accounts.models import User
from minutebook.accounts.people import Expression, select_participant_name
from minutebook.agenda.models import AgendaItem, CarriedTask
from minutebook.core.database import db
from minutebook.mail.models import Email, EmailKind
from minutebook.mail.outbox import count_remaining_recipients
from minutebook.meetings.models import Meeting, Participant
from minutebook.meetings.permissions import select_visible_meeting_ids
from minutebook.notes.models import Note
from minutebook.organizations.models import Organization
from minutebook.task_emails.models import TaskEvent, TaskEventKind
from minutebook.tasks.models import ACTIVE_STATUSES, Comment, Task, TaskStatus
from minutebook.tasks.owners import CARRIED_OWNER_NAME

ANONYMOUS_EMAIL = case(ANONYMOUS_EMAILS, value=Organization.language)


def anonymize_user(user: User) -> None:
    # Each step finds its rows through an address that a later step removes.
    anonymize_carried_tasks(user)
    anonymize_presenters(user)
    anonymize_notes(user)
    anonymize_tasks(user)
    anonymize_assignments(user)
    anonymize_emails(user)
    anonymize_participants(user)


def run_update(statement: Update) -> None:
    db.session.execute(statement.execution_options(synchronize_session=False))


def select_anonymous_email(meeting_id: Expression) -> ScalarSelect[Any]:
    statement = select(ANONYMOUS_EMAIL).join_from(Meeting, Organization)
    return statement.where(Meeting.id == meeting_id).scalar_subquery()


def select_anonymous_name(meeting_id: Expression) -> ColumnElement[Any]:
    return case(ANONYMOUS_NAMES_BY_EMAIL, value=select_anonymous_email(meeting_id))


def replace_json_text(column: Expression, key: str, text: Expression) -> ColumnElement[Any]:
    return column.op("||")(func.jsonb_build_object(key, text))


def is_user_name(text: Expression, meeting_id: Expression, user: User) -> ColumnElement[bool]:
    """The condition on text that is the address of user, or their name in one of their meetings."""
    names = [user.email, user.name, select_participant_name(literal(user.email), meeting_id)]
    return meeting_id.in_(select_visible_meeting_ids(user)) & text.in_(names)


def anonymize_presenters(user: User) -> None:
    run_update(
        update(AgendaItem)
        .where(is_user_name(AgendaItem.presenter, AgendaItem.meeting_id, user))
        .values(presenter=select_anonymous_name(AgendaItem.meeting_id))
    )


def anonymize_carried_tasks(user: User) -> None:
    recorded_owner = CarriedTask.state_at_finish["owner"].as_string()
    # A participant's name was recorded if the account was not known yet.
    participant_names = [
        select_participant_name(Task.owner_email, meeting_id)
        for meeting_id in (CarriedTask.meeting_id, Task.meeting_id)
    ]
    is_current_owner = exists().where(
        Task.id == CarriedTask.task_id,
        Task.owner_email == user.email,
        recorded_owner.in_([CARRIED_OWNER_NAME, *participant_names]),
    )
    name = select_anonymous_name(CarriedTask.meeting_id)
    state = replace_json_text(CarriedTask.state_at_finish, "owner", name)
    # Joined by OR, the second condition would be evaluated for every carried task.
    for condition in (recorded_owner == user.email, is_current_owner):
        run_update(update(CarriedTask).where(condition).values(state_at_finish=state))


def anonymize_notes(user: User) -> None:
    run_update(
        update(Note)
        .where(Note.owner_email == user.email)
        .values(owner_email=select_anonymous_email(Note.meeting_id))
    )
    name = select_anonymous_name(Note.meeting_id)
    for key in ("mover", "seconder"):
        run_update(
            update(Note)
            .where(
                is_user_name(Note.motion[key].as_string(), Note.meeting_id, user),
            )
            .values(motion=replace_json_text(Note.motion, key, name))
        )


def has_other_editor(user: User) -> ColumnElement[bool]:
    """The condition on a task of user that someone else could give a new owner."""
    is_organized_by_other = Meeting.organizer_id != user.id
    return or_(
        Task.is_standalone,
        func.coalesce(Task.creator_id != user.id, False),
        exists().where(Meeting.id == Task.meeting_id, is_organized_by_other),
        exists().where(
            CarriedTask.task_id == Task.id,
            CarriedTask.meeting_id == Meeting.id,
            is_organized_by_other,
        ),
    )


def anonymize_tasks(user: User) -> None:
    is_owned = Task.owner_email == user.email
    run_update(
        update(Task)
        .where(is_owned, Task.status.in_(ACTIVE_STATUSES), ~has_other_editor(user))
        .values(status=TaskStatus.CANCELLED)
    )
    run_update(
        update(Task)
        .where(is_owned, Task.organization_id == Organization.id)
        .values(owner_email=ANONYMOUS_EMAIL)
    )
    run_update(update(Comment).filter_by(author_email=user.email).values(author_email=None))


def anonymize_assignments(user: User) -> None:
    """Keep the unsent assignments by user that their recipient limit allows.

    The other tasks lose their reminders, which would otherwise reach the owners without a limit.
    """
    is_unsent = (TaskEvent.actor_id == user.id) & (TaskEvent.kind == TaskEventKind.ASSIGNMENT)
    allowed_recipients = (
        select(TaskEvent.recipient)
        .where(is_unsent, TaskEvent.email_id.is_(None))
        .distinct()
        .limit(count_remaining_recipients(user))
        .correlate(None)
    )
    is_allowed = TaskEvent.email_id.is_not(None) | TaskEvent.recipient.in_(allowed_recipients)
    run_update(
        update(TaskEvent)
        .where(is_unsent, is_allowed)
        .where(Task.id == TaskEvent.task_id, Organization.id == Task.organization_id)
        .values(actor_id=None, actor_email=ANONYMOUS_EMAIL)
    )
    task_ids = select(TaskEvent.task_id).where(is_unsent)
    run_update(update(Task).where(Task.id.in_(task_ids)).values(reminders_enabled=False))


def anonymize_emails(user: User) -> None:
    event_emails = (
        TaskEvent.recipient,
        TaskEvent.actor_email,
        TaskEvent.previous_value,
        TaskEvent.new_value,
    )
    db.session.execute(delete(TaskEvent).where(or_(*(each == user.email for each in event_emails))))
    # A meeting's status depends on its minutes emails. Delivery skips one that is still pending.
    run_update(
        update(Email)
        .where(Email.recipient == user.email, Email.kind == EmailKind.MINUTES)
        .where(Email.meeting_id.is_not(None))
        .values(recipient=select_anonymous_email(Email.meeting_id), deduplication_key=None)
    )
    db.session.execute(delete(Email).filter_by(recipient=user.email))
    run_update(
        update(Email)
        .where(Email.caused_by_id == user.id, Email.payload["reply_to"].as_string() == user.email)
        .values(payload=replace_json_text(Email.payload, "reply_to", null()))
    )


def anonymize_participants(user: User) -> None:
    """A row that records attendance stays, so that the quorum does not change."""
    db.session.execute(delete(Participant).filter_by(email=user.email, attendance=None))
    run_update(
        update(Participant)
        .filter_by(email=user.email)
        .values(email=None, name=select_anonymous_name(Participant.meeting_id), is_anonymized=True)
    )
