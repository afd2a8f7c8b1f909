"""One organization with a record of every kind, which the requests of routes.py refer to."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import time_machine
from flask import current_app
from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from dev.receipt_verifier import RECEIPT_PREFIX
from minutebook.accounts.codes import generate_code, request_code
from minutebook.accounts.models import CodePurpose, VerificationCode
from minutebook.action_links.tokens import TOKEN_LIFETIME, create_task_link
from minutebook.agenda.models import AgendaProposal
from minutebook.agenda_templates.models import Template
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.translation import Language
from minutebook.documents.links import list_document_links
from minutebook.documents.models import Document
from minutebook.documents.service import add_document
from minutebook.mail.models import Email, EmailStatus
from minutebook.meetings.models import Participant
from minutebook.minutes.approval import add_approval_item, share_previous_minutes
from minutebook.minutes.finish import finish_meeting
from minutebook.minutes.service import send_minutes
from minutebook.minutes.versions import find_latest_version
from minutebook.notes.models import NoteKind
from minutebook.organizations.models import Invitation, Role
from tests.support import factories
from tests.support.client import ApiClient
from tests.support.factories import store_record


@dataclass(frozen=True)
class Scenario:
    # Occurs in every text and address of the organization.
    label: str
    clients: dict[str, ApiClient]
    # The values of the {placeholders} in routes.py.
    values: dict[str, str]


def get_private_text(role):
    return f"{role}-private-text"


def create_scenario(label):
    """The organizer is the organization's admin, and the participant a member on the free plan."""
    organization = factories.create_organization(name=f"{label} club")
    organizer = factories.create_user(
        organization, email=f"ada@{label}.example", name=f"Ada {label}", is_pro=True
    )
    participant = factories.create_user(
        organization, Role.MEMBER, email=f"sam@{label}.example", name=f"Sam {label}"
    )
    records = create_organization_records(label, organizer, participant)
    records |= create_finished_records(label, organizer, participant, records["project"])
    records |= create_follow_up_records(label, records["finished"], participant, records["task"])
    values = {name: str(record.id) for name, record in records.items()}
    values |= {f"new_{name}": str(uuid4()) for name in records}
    values |= create_credentials(label, records["meeting"], records["task"], participant)
    values |= {"now": factories.format_timestamp(), "today": str(get_current_time().date())}
    users = {
        "signed_out": None,
        "outsider": factories.create_user(is_pro=True),
        "participant": participant,
        "organizer": organizer,
    }
    app = current_app._get_current_object()
    clients = {role: ApiClient(app, user, prefix="") for role, user in users.items()}
    db.session.commit()
    return Scenario(label, clients, values)


def create_organization_records(label, organizer, participant):
    organization = organizer.organization
    cancelled_at = get_current_time()
    return {
        "organization": organization,
        "member": participant,
        "project": factories.create_project(organization, f"{label} project"),
        "department": factories.create_department(organization, f"{label} department"),
        "sent_invitation": create_invitation(organizer, f"eve@{label}.example"),
        "received_invitation": create_invitation(factories.create_user(), organizer.email),
        "template": store_record(
            Template(owner_id=organizer.id, name=f"{label} template", items=[])
        ),
        "standalone_task": factories.create_task(creator=organizer, title=f"{label} hall keys"),
        "cancelled": factories.create_meeting(
            organizer, [participant], title=f"{label} outing", cancelled_at=cancelled_at
        ),
    }


def create_invitation(inviter, email):
    return store_record(
        Invitation(organization_id=inviter.organization_id, inviter=inviter, email=email)
    )


def create_finished_records(label, organizer, participant, project):
    """A meeting whose minutes were sent. The email to the participant without an account failed."""
    owner_email = f"lee@{label}.example"
    meeting = factories.create_meeting(
        organizer,
        [participant, owner_email],
        title=f"{label} hall committee",
        starts_at=get_current_time() - timedelta(days=7),
        project=project,
        calendar_event_ref=f"{label}-event",
    )
    item = create_notes(label, meeting, participant)["item"]
    task = factories.create_task(
        meeting,
        title=f"Book the {label} hall",
        owner_email=owner_email,
        due_date=get_current_time().date(),
        project_id=project.id,
    )
    comment = factories.create_comment(task, body=f"The {label} hall is free.")
    finish_meeting(meeting)
    send_minutes(meeting, organizer)
    delivery = db.session.scalar(select(Email).filter_by(recipient=owner_email))
    delivery.status = EmailStatus.FAILED
    return {
        "finished": meeting,
        "finished_item": item,
        "task": task,
        "comment": comment,
        "version": find_latest_version(meeting),
        "delivery": delivery,
    }


def create_follow_up_records(label, previous_meeting, participant, task):
    organizer = previous_meeting.organizer
    meeting = factories.create_meeting(
        organizer, [participant], title=f"{label} board", previous_meeting_id=previous_meeting.id
    )
    add_approval_item(meeting, previous_meeting)
    share_previous_minutes(meeting, organizer)
    add_document(meeting, document_id := uuid4(), f"{label}.txt", build_file(label), organizer)
    proposal = AgendaProposal(meeting_id=meeting.id, proposer=participant, title=f"{label} idea")
    return create_notes(label, meeting, participant) | {
        "meeting": meeting,
        "tasks_item": factories.carry_tasks(meeting, [task]),
        "participant": meeting.participants[1],
        "guest": store_record(Participant(meeting=meeting, name=f"Guest {label}")),
        "proposal": store_record(proposal),
        "document": db.session.get(Document, document_id),
    }


def create_notes(label, meeting, participant):
    """Create an agenda item with the organizer's decision and a private note by each account."""
    item = factories.create_agenda_item(meeting, title=f"{label} hall rent")
    records = {"item": item}
    records["note"] = factories.create_note(
        meeting, agenda_item_id=item.id, kind=NoteKind.DECISION, text=f"Rent the {label} hall."
    )
    for role, author in {"organizer": meeting.organizer, "participant": participant}.items():
        text = f"{label} hall {get_private_text(role)}"
        records[f"{role}_private_note"] = factories.create_note(
            meeting, author, agenda_item_id=item.id, text=text, is_private=True
        )
    return records


def create_credentials(label, meeting, task, participant):
    with time_machine.travel(get_current_time() - 2 * TOKEN_LIFETIME):
        expired_link = create_task_link(task, task.owner_email)
    new_email = f"new@{label}.example"
    return {
        "member_email": participant.email,
        "new_email": new_email,
        "password": factories.PASSWORD,
        "sign_up_code": create_code(new_email, CodePurpose.SIGN_UP),
        "reset_code": create_code(participant.email, CodePurpose.RESET_PASSWORD),
        "receipt": f"{RECEIPT_PREFIX}{uuid4()}",
        "task_token": get_token(create_task_link(task, task.owner_email)),
        "expired_token": get_token(expired_link),
        "document_token": get_token(list_document_links(meeting, participant.email)[0].url),
    }


def create_code(email, purpose):
    request_code(email, purpose, Language.ENGLISH)
    return generate_code(db.session.scalar(select(VerificationCode).filter_by(email=email)))


def get_token(url):
    return url.rpartition("/")[2]


def build_file(text):
    return FileStorage(BytesIO(text.encode()), "file.txt", content_type="text/plain")
