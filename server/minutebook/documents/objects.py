"""Keeps storage consistent with the database. No transaction is open during a transfer."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import IO
from uuid import uuid4

from sqlalchemy import delete, select, update

from minutebook.core.clock import get_current_time
from minutebook.core.database import db
from minutebook.documents.models import Document, StoredObject
from minutebook.documents.storage import get_storage

UPLOAD_RESERVATION = timedelta(hours=1)

logger = logging.getLogger(__name__)


@contextmanager
def upload_object(stream: IO[bytes]) -> Iterator[str]:
    """Commit, write stream to storage and yield its key. An exception deletes the object."""
    key = uuid4().hex
    db.session.add(StoredObject(key=key, reserved_until=get_current_time() + UPLOAD_RESERVATION))
    db.session.commit()
    try:
        get_storage().write_object(key, stream)
        yield key
    except Exception:
        db.session.rollback()
        delete_object(key)
        raise


def attach_object(document: Document) -> None:
    db.session.execute(
        update(StoredObject)
        .where(StoredObject.key == document.storage_key)
        .values(document_id=document.id, reserved_until=get_current_time())
    )


def delete_unreferenced_objects() -> None:
    keys = db.session.scalars(
        select(StoredObject.key).where(
            StoredObject.document_id.is_(None), StoredObject.reserved_until <= get_current_time()
        )
    ).all()
    db.session.commit()
    for key in keys:
        delete_object(key)


def delete_object(key: str) -> None:
    """If storage fails, the row remains, and delete_unreferenced_objects tries again."""
    try:
        get_storage().delete_object(key)
    except OSError as error:
        logger.warning("key=%s could not be deleted: %s", key, error)
        return
    db.session.execute(delete(StoredObject).where(StoredObject.key == key))
    db.session.commit()
