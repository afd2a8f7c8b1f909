import pytest

from minutebook.mail.handlers import HANDLERS, EmailHandler
from minutebook.mail.messages import EmailContent
from minutebook.mail.models import EmailKind


@pytest.fixture(autouse=True)
def _render_fixed_content(monkeypatch):
    content = EmailContent("Subject", "Text", "<p>Text</p>", reply_to=None)
    for kind in EmailKind:
        monkeypatch.setitem(HANDLERS, kind, EmailHandler(lambda email: content))
