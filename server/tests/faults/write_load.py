"""Clients that write as the app's queue does: in order, repeating each write until it succeeds."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from uuid import uuid4

import httpx

from tests.faults.processes import TIMEOUT_SECONDS, wait_until
from tests.support.factories import format_timestamp

CLIENT_COUNT = 6
MAX_WRITES_PER_CLIENT = 500
MAX_DURATION_SECONDS = 2 * TIMEOUT_SECONDS
RETRY_DELAY_SECONDS = 0.05
CONNECTION_ERROR = "connection_error"


class WriteLoad:
    """Each write is a task note, which inserts a note, a task and an event in one transaction."""

    def __init__(self, api, meeting):
        self.path = f"/meetings/{meeting.id}/notes"
        self.client = api.create_client(meeting.organizer)
        self.acknowledged_ids = []
        # A status or CONNECTION_ERROR for every attempt.
        self.outcomes = []
        self.stop_event = Event()

    def __enter__(self):
        self.deadline = time.monotonic() + MAX_DURATION_SECONDS
        self.executor = ThreadPoolExecutor(CLIENT_COUNT)
        self.futures = [self.executor.submit(self.run_client) for _ in range(CLIENT_COUNT)]
        return self

    def __exit__(self, *exception_info):
        self.stop_event.set()
        self.executor.shutdown()
        self.client.close()
        for future in self.futures:
            future.result()

    def wait_for_writes(self, write_count=30):
        target_count = len(self.acknowledged_ids) + write_count
        wait_until(
            lambda: len(self.acknowledged_ids) >= target_count or self.has_stopped_client(),
            f"{write_count} writes",
        )

    def has_stopped_client(self):
        return any(future.done() for future in self.futures)

    def run_client(self):
        for _ in range(MAX_WRITES_PER_CLIENT):
            if self.stop_event.is_set():
                return
            self.write_note(uuid4())

    def write_note(self, note_id):
        body = {
            "kind": "task",
            "taskId": str(uuid4()),
            "text": "Book the hall",
            "ownerEmail": "lee@example.com",
            "updatedAt": format_timestamp(),
        }
        headers = {"Idempotency-Key": str(uuid4())}
        while time.monotonic() < self.deadline:
            try:
                response = self.client.put(f"{self.path}/{note_id}", json=body, headers=headers)
                outcome = response.status_code
            except httpx.TransportError:
                outcome = CONNECTION_ERROR
            self.outcomes.append(outcome)
            if outcome == 204:
                self.acknowledged_ids.append(note_id)
                return
            assert outcome in (503, CONNECTION_ERROR), response.text
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"note_id={note_id} was not acknowledged in {MAX_DURATION_SECONDS} s")
