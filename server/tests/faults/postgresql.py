"""A temporary PostgreSQL cluster that a test can stop and start."""

import os
import pwd
import signal
import subprocess
from pathlib import Path

import psycopg

from tests.faults.processes import HOST, Process, find_free_ports, wait_until

FAST_SHUTDOWN = signal.SIGINT
# Skips the checkpoint, so the next start runs crash recovery.
IMMEDIATE_SHUTDOWN = signal.SIGQUIT


def get_unprivileged_options(directory):
    """PostgreSQL refuses to run as root, so root hands directory to the user nobody."""
    if os.geteuid() != 0:
        return {}
    account = pwd.getpwnam("nobody")
    os.chown(directory, account.pw_uid, account.pw_gid)
    return {"user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}


class Cluster(Process):
    def __init__(self, directory):
        binary_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )
        options = {"cwd": directory} | get_unprivileged_options(directory)
        initdb_options = ["--username=test", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        initdb = [binary_directory / "initdb", *initdb_options, "--no-sync", "data"]
        subprocess.run(initdb, check=True, stdout=subprocess.DEVNULL, **options)
        [port] = find_free_ports(1)
        command = [
            binary_directory / "postgres",
            "-D",
            "data",
            "-h",
            HOST,
            "-p",
            str(port),
            "-k",
            "",
        ]
        super().__init__(command, directory / "postgresql.log", {"LC_ALL": "C"}, **options)
        # The cluster trusts every connection. The password is there to be looked for in the logs.
        self.url = f"postgresql://test:database-password@{HOST}:{port}/postgres"

    def start(self):
        super().start()
        wait_until(self.is_ready, f"PostgreSQL, which logs to {self.log_path}")

    def is_ready(self):
        try:
            psycopg.connect(self.url).close()
        except psycopg.OperationalError:
            return False
        return True
