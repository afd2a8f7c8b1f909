import hmac

from minutebook.core.config import get_settings


def compute_keyed_hash(*parts: str) -> str:
    """Hash parts with SECRET_KEY, so that a copy of the database cannot be used to guess them."""
    message = "\n".join(parts)
    return hmac.new(get_settings().secret_key.encode(), message.encode(), "sha256").hexdigest()
