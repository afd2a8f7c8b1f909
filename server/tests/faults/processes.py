"""Child processes on loopback. Each has its own process group, log file and environment."""

import os
import signal
import socket
import subprocess
import time
from contextlib import ExitStack, suppress

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_ports(port_count):
    with ExitStack() as stack:
        sockets = [stack.enter_context(socket.create_server((HOST, 0))) for _ in range(port_count)]
        return [each.getsockname()[1] for each in sockets]


class Process:
    """Inherits no variable but PATH, so no proxy or cloud credential of the caller applies."""

    def __init__(self, command, log_path, environment=None, **popen_options):
        self.command = command
        self.log_path = log_path
        self.environment = {"PATH": os.environ["PATH"]} | (environment or {})
        self.popen_options = popen_options
        self.popen = None

    def start(self):
        with self.log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.popen_options,
            )

    def stop(self, signal_number=signal.SIGKILL):
        """Signal the process group and return the exit status."""
        if self.popen is None:
            return None
        if self.popen.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal_number)
        return self.popen.wait(TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text()
