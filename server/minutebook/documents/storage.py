"""Object storage, on a disk or in an S3 bucket. Every failure is raised as OSError."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from typing import IO, Protocol
from urllib.parse import urlsplit
from urllib.request import url2pathname

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from minutebook.core.config import get_settings


class Storage(Protocol):
    def write_object(self, key: str, stream: IO[bytes]) -> None:
        """A failed write can leave a partial object, which the caller deletes."""

    def open_object(self, key: str) -> IO[bytes]:
        """The caller closes the stream."""

    def delete_object(self, key: str) -> None:
        """Deleting a missing object succeeds."""


class DiskStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_object(self, key: str, stream: IO[bytes]) -> None:
        self.directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        with (self.directory / key).open("wb") as file:
            shutil.copyfileobj(stream, file)
            # The bytes must be durable before the row that refers to them is committed.
            file.flush()
            os.fsync(file.fileno())

    def open_object(self, key: str) -> IO[bytes]:
        return (self.directory / key).open("rb")

    def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)


class S3Storage:
    """boto3 reads the endpoint, region and credentials from the AWS_* environment variables."""

    def __init__(self, bucket: str, prefix: str) -> None:
        config = Config(connect_timeout=5, read_timeout=30, retries={"mode": "standard"})
        self.client = boto3.Session().client("s3", config=config)
        self.bucket = bucket
        self.prefix = f"{prefix}/" if prefix else ""

    def write_object(self, key: str, stream: IO[bytes]) -> None:
        with convert_s3_errors():
            self.client.put_object(Bucket=self.bucket, Key=self.prefix + key, Body=stream)

    def open_object(self, key: str) -> IO[bytes]:
        with convert_s3_errors():
            response = self.client.get_object(Bucket=self.bucket, Key=self.prefix + key)
        stream: IO[bytes] = response["Body"]
        return stream

    def delete_object(self, key: str) -> None:
        with convert_s3_errors():
            self.client.delete_object(Bucket=self.bucket, Key=self.prefix + key)


@contextmanager
def convert_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise OSError(str(error)) from error


@cache
def create_storage(storage_url: str) -> Storage:
    """storage_url is file:///directory or s3://bucket/optional/prefix."""
    url = urlsplit(storage_url)
    if url.scheme == "s3":
        return S3Storage(url.netloc, url.path.strip("/"))
    return DiskStorage(Path(url2pathname(url.netloc + url.path)))


def get_storage() -> Storage:
    return create_storage(get_settings().storage_url)
