"""The email that answers a request for a sign-up or password reset code."""

from datetime import timedelta

from minutebook.accounts.codes import CODE_LIFETIME, generate_code
from minutebook.accounts.models import CodePurpose, VerificationCode
from minutebook.accounts.queries import find_user
from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.core.translation import Language, gettext, use_language
from minutebook.mail.messages import EmailContent, render_email
from minutebook.mail.models import Email


def render_verification_email(email: Email) -> EmailContent | None:
    verification = db.session.get(
        VerificationCode, email.payload["verification_id"], with_for_update=True
    )
    if verification is None or verification.expires_at <= get_current_time():
        return None
    has_account = find_user(verification.email) is not None
    with use_language(Language(email.payload["language"])):
        if verification.purpose == CodePurpose.SIGN_UP:
            return render_existing_account() if has_account else render_sign_up_code(verification)
        return render_reset_code(verification) if has_account else render_missing_account()


def render_sign_up_code(verification: VerificationCode) -> EmailContent:
    return render_code(
        verification,
        subject=gettext("Your Minutebook sign-up code"),
        message=gettext("Enter this code in the app to create your account."),
    )


def render_reset_code(verification: VerificationCode) -> EmailContent:
    return render_code(
        verification,
        subject=gettext("Your Minutebook password reset code"),
        message=gettext("Enter this code in the app to set your new password."),
    )


def render_code(verification: VerificationCode, subject: str, message: str) -> EmailContent:
    return render_email(
        "verification",
        subject,
        message=message,
        code=generate_code(verification),
        lifetime_minutes=CODE_LIFETIME // timedelta(minutes=1),
    )


def render_existing_account() -> EmailContent:
    return render_email(
        "verification",
        gettext("You already have a Minutebook account"),
        message=gettext(
            "There is no need to sign up again. Open the app and sign in with this address. "
            "If you don’t remember your password, tap “Forgot your password?”."
        ),
    )


def render_missing_account() -> EmailContent:
    return render_email(
        "verification",
        gettext("This address has no Minutebook account"),
        message=gettext(
            "There is no password to reset. You may have signed up with another address. "
            "To use this one, open the app and tap “Create a free account”."
        ),
    )
