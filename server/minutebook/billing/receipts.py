"""The boundary to an app store's receipt validation."""

from typing import Protocol

from flask import current_app


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> str | None:
        """Return the store's id of the purchase of Pro, or None if receipt is not valid.

        Every receipt of one purchase must give the same id.
        """


def get_receipt_verifier() -> ReceiptVerifier | None:
    """Return None on a server that sells nothing."""
    verifier: ReceiptVerifier | None = current_app.extensions["receipt_verifier"]
    return verifier
