import signal
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

import pytest

from tests.faults.deployment import Deployment
from tests.faults.postgresql import FAST_SHUTDOWN, Cluster
from tests.faults.seaweedfs import S3Server
from tests.faults.smtp import TlsSmtpServer
from tests.support.factories import create_meeting, create_user


@pytest.fixture(scope="session")
def cluster():
    # Like Ctrl-C, SIGTERM must run the teardown that stops the child processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    # pytest's own temporary directory is inaccessible to the user that PostgreSQL runs as.
    with TemporaryDirectory(prefix="minutebook-faults-") as directory:
        cluster = Cluster(Path(directory))
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.stop(FAST_SHUTDOWN)


@pytest.fixture(scope="session")
def postgresql_url(cluster):
    return cluster.url


@pytest.fixture
def smtp_server():
    with TlsSmtpServer() as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def deployment(app, cluster, smtp_server, tmp_path):
    deployment = Deployment(app.extensions["settings"], smtp_server, tmp_path)
    yield deployment
    deployment.stop()
    # pytest shows this only for a test that failed.
    print(deployment.read_logs()[-10_000:])
    if not cluster.is_ready():
        cluster.start()


@pytest.fixture
def s3_server(deployment, tmp_path_factory):
    """Makes the processes that deployment starts afterwards store documents in S3."""
    server = S3Server(tmp_path_factory.mktemp("s3"))
    deployment.environment |= server.client_environment
    try:
        server.start()
        yield server
    finally:
        server.stop()


@pytest.fixture
def meeting():
    return create_meeting(create_user(email="ada@example.com", is_pro=True))
