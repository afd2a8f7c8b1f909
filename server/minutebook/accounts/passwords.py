from unicodedata import normalize

from passlib.hash import argon2


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return normalize("NFC", password)


def hash_password(password: str) -> str:
    return str(argon2.hash(normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash=None, do the same work and return False, so timing reveals nothing."""
    if password_hash is None:
        hash_password(password)
        return False
    return bool(argon2.verify(normalize_password(password), password_hash))
