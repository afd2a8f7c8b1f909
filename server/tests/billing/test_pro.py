from uuid import UUID

import pytest

from dev.receipt_verifier import FakeReceiptVerifier
from minutebook.core.database import db

RECEIPT_ID = UUID("7f0c5c1e-4f0b-4a53-9d3e-2b6a1c8e9f10")
RECEIPT = f"dev-receipt:{RECEIPT_ID}"


@pytest.fixture
def _fake_verifier(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "receipt_verifier", FakeReceiptVerifier())


def redeem_receipt(client, receipt=RECEIPT):
    return client.post("/billing/receipts", json={"receipt": receipt})


def run_command(app, *arguments):
    db.session.commit()
    return app.test_cli_runner().invoke(args=arguments)


def test_server_without_verifier_rejects_receipt(participant_client):
    assert redeem_receipt(participant_client).json["error"]["code"] == "invalid_receipt"


@pytest.mark.usefixtures("_fake_verifier")
class TestWithVerifier:
    def test_purchase_is_available(self, participant_client):
        assert participant_client.get("/billing/plan").json["isPurchaseAvailable"] is True

    def test_valid_receipt_grants_pro(self, participant_client):
        redeem_receipt(participant_client)

        assert participant_client.get("/me").json["plan"] == "pro"

    @pytest.mark.parametrize("receipt", ["dev-receipt:1", "dev-receipt:", "receipt"])
    def test_invalid_receipt_is_rejected(self, participant_client, receipt):
        assert redeem_receipt(participant_client, receipt).status_code == 400

    def test_same_account_can_restore_purchase(self, participant_client):
        redeem_receipt(participant_client)

        assert redeem_receipt(participant_client).json["plan"] == "pro"

    def test_purchase_serves_one_account(self, organizer_client, participant_client):
        redeem_receipt(organizer_client)

        response = redeem_receipt(participant_client, f"dev-receipt:{RECEIPT_ID.hex}")

        assert (response.status_code, participant_client.user.plan) == (409, "free")


def test_operator_grants_pro(app, participant_client):
    run_command(app, "grant-pro", "Sam@Example.com")

    assert participant_client.get("/me").json["plan"] == "pro"


def test_operator_revokes_pro(app, organizer_client):
    run_command(app, "revoke-pro", "ada@example.com")

    assert organizer_client.get("/me").json["plan"] == "free"


def test_command_names_unknown_address(app):
    result = run_command(app, "grant-pro", "nobody@example.com")

    assert (result.exit_code, "email=nobody@example.com" in result.output) == (1, True)
