from uuid import UUID

RECEIPT_PREFIX = "dev-receipt:"


class FakeReceiptVerifier:
    """Accepts dev-receipt:<uuid>, which the app's fake purchase client issues."""

    def verify_receipt(self, receipt: str) -> str | None:
        if not receipt.startswith(RECEIPT_PREFIX):
            return None
        try:
            return str(UUID(receipt.removeprefix(RECEIPT_PREFIX)))
        except ValueError:
            return None
