"""Starts gunicorn and worker processes with the commands of docs/deployment.md."""

import re
import sys
from pathlib import Path

import httpx

from minutebook.accounts.sessions import create_session_token
from minutebook.core.database import db
from minutebook.core.operation import API_PREFIX
from tests.faults.processes import HOST, TIMEOUT_SECONDS, Process, find_free_ports, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
BOOTED_WORKER_PID = re.compile(r"Booting worker with pid: (\d+)")


class Api(Process):
    def __init__(self, arguments, log_path, environment):
        [port] = find_free_ports(1)
        command = [sys.executable, "-m", "gunicorn", f"--bind={HOST}:{port}", *arguments]
        super().__init__(command, log_path, environment, cwd=SERVER_DIRECTORY)
        self.url = f"http://{HOST}:{port}"

    def start(self):
        super().start()
        wait_until(self.get_health_status, f"gunicorn, which logs to {self.log_path}")

    def get_health_status(self):
        try:
            return self.get_page("/health").status_code
        except httpx.TransportError:
            return None

    def get_page(self, path):
        return httpx.get(self.url + path, trust_env=False, timeout=TIMEOUT_SECONDS)

    def list_worker_pids(self):
        return [int(pid) for pid in BOOTED_WORKER_PID.findall(self.read_log())]

    def create_client(self, user):
        """Commits the test's records, so that the other processes see them."""
        token = create_session_token(user)
        db.session.commit()
        return httpx.Client(
            base_url=self.url + API_PREFIX,
            headers={"Authorization": f"Bearer {token}"},
            trust_env=False,
            timeout=TIMEOUT_SECONDS,
        )


class Deployment:
    def __init__(self, settings, smtp_server, directory):
        self.smtp_server = smtp_server
        self.directory = directory
        self.storage_directory = directory / "storage"
        self.processes = []
        self.environment = {
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key,
            "PUBLIC_URL": settings.public_url,
            "MAIL_FROM": settings.mail_from,
            "STORAGE_URL": self.storage_directory.as_uri(),
            "TASK_EMAIL_DELAY_SECONDS": "0",
        }

    def start_api(self, *arguments):
        return self.start_process(Api, arguments)

    def start_worker(self):
        command = [sys.executable, "-m", "flask", "--app", "minutebook", "run-worker"]
        return self.start_process(Process, command, cwd=SERVER_DIRECTORY)

    def start_process(self, process_class, arguments, **options):
        db.session.commit()
        log_path = self.directory / f"process-{len(self.processes)}.log"
        environment = self.environment | {"SMTP_URL": self.smtp_server.get_url()}
        process = process_class(arguments, log_path, environment, **options)
        self.processes.append(process)
        process.start()
        return process

    def read_logs(self):
        return "".join(process.read_log() for process in self.processes)

    def stop(self):
        for process in self.processes:
            process.stop()
