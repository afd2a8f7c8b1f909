"""The production app, with an fsync that fails while the file DISK_FULL_PATH exists."""

import errno
import os
from pathlib import Path

import minutebook


def create_app():
    original_fsync = os.fsync

    def fsync_unless_full(file_descriptor):
        if Path(os.environ["DISK_FULL_PATH"]).exists():
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
        original_fsync(file_descriptor)

    os.fsync = fsync_unless_full
    return minutebook.create_app()
