"""The email that invites an address to an organization."""

from uuid import UUID

from minutebook.core.database import db
from minutebook.core.translation import gettext, use_language
from minutebook.mail.messages import EmailContent, render_email
from minutebook.mail.models import Email
from minutebook.organizations.models import Invitation


def render_invitation_email(email: Email) -> EmailContent | None:
    invitation = db.session.get(Invitation, UUID(email.payload["invitation_id"]))
    if invitation is None:
        return None
    inviter, organization = invitation.inviter, invitation.organization
    names = {"inviter": inviter.name or inviter.email, "organization": organization.name}
    with use_language(organization.language):
        if organization.name:
            subject = gettext("%(inviter)s invited you to %(organization)s") % names
        else:
            subject = gettext("%(inviter)s invited you to their team") % names
        return render_email("invitation", subject, reply_to=inviter.email, invitation=invitation)
