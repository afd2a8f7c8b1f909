from email import message_from_bytes, policy
from uuid import uuid4

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from minutebook.mail.mailer import PermanentDeliveryError
from minutebook.mail.messages import EmailContent, build_message
from minutebook.mail.models import Email

ENCODED_HEADER = "=?utf-8?q?a=0D=0ABcc:_eve@example.com?="


def serialize_message(recipient="sam@example.com", **values):
    defaults = {"subject": "Subject", "text": "Text", "html": "<p>Text</p>", "reply_to": None}
    email = Email(id=uuid4(), recipient=recipient)
    return build_message(email, EmailContent(**defaults | values)).as_bytes()


def parse_message(**values):
    return message_from_bytes(serialize_message(**values), policy=policy.default)


@given(st.text(st.characters(exclude_categories=["C"]), min_size=1, max_size=200))
@example("Протокол заседания правления садового товарищества за первый квартал")
@example("Send the revised budget to the treasurer " * 5)
@example("x" * 200)
@example(ENCODED_HEADER)
def test_subject_survives_serialization(text):
    subject = " ".join(f"Task: {text}".split())

    assert parse_message(subject=subject)["Subject"] == subject


def test_subject_cannot_add_a_header():
    assert "Bcc" not in parse_message(subject=f"Hall {ENCODED_HEADER}\r\nBcc: eve@example.com")


def test_recipient_with_an_encoded_word_is_refused():
    with pytest.raises(PermanentDeliveryError):
        serialize_message("=?utf-8?q?eve?=@example.com")


@pytest.mark.parametrize("reply_to", ["=?utf-8?q?eve?=@example.com", "олена@example.com"])
def test_reply_to_that_could_prevent_delivery_is_omitted(reply_to):
    assert "Reply-To" not in parse_message(reply_to=reply_to)


def test_internationalized_domain_is_sent_as_ascii():
    assert parse_message(recipient="sam@bücher.example")["To"] == "sam@xn--bcher-kva.example"


def test_long_unsubscribe_url_is_not_encoded():
    url = f"https://minutebook.example/t/{'a' * 100}/emails"

    assert f"List-Unsubscribe: <{url}>\r\n".encode() in serialize_message(unsubscribe_url=url)
