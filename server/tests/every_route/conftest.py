import pytest

from dev.receipt_verifier import FakeReceiptVerifier
from tests.support.scenario import create_scenario


@pytest.fixture
def scenario(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "receipt_verifier", FakeReceiptVerifier())
    return create_scenario("riverside")
