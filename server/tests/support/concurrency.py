"""Runs jobs and requests at the same time, each on its own database connection."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app

from minutebook.core.database import db
from minutebook.core.operation import API_PREFIX


def run_in_parallel(job, thread_count=4):
    """Start job in several threads at once, each with its own database connection."""
    db.session.commit()
    create_app_context = current_app.app_context
    barrier = Barrier(thread_count)

    def run_job():
        with create_app_context():
            db.session.connection()
            barrier.wait()
            result = job()
            db.session.commit()
            return result

    with ThreadPoolExecutor(thread_count) as executor:
        futures = [executor.submit(run_job) for _ in range(thread_count)]
    return [future.result() for future in futures]


def send_concurrently(*requests):
    """Send each (client, method, path, body) from its own thread. Return the sorted statuses."""
    db.session.commit()

    def send_request(request):
        client, method, path, body = request
        headers = {"Authorization": f"Bearer {client.token}"} if client.token else {}
        test_client = client.app.test_client()
        return test_client.open(API_PREFIX + path, method=method, json=body, headers=headers)

    with ThreadPoolExecutor(len(requests)) as executor:
        return sorted(response.status_code for response in executor.map(send_request, requests))


def post_concurrently(client, path, bodies):
    return send_concurrently(*((client, "POST", path, body) for body in bodies))
