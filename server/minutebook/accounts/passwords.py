from passlib.hash import argon2


def hash_password(password: str) -> str:
    return str(argon2.hash(password))


def verify_password(password: str, password_hash: str) -> bool:
    return bool(argon2.verify(password, password_hash))
