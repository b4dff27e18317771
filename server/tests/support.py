import re
import socket
from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod


class RecordingJobQueue:
    def __init__(self):
        self.jobs = []

    async def enqueue_job(self, task_name, **arguments):
        self.jobs.append((task_name, arguments))

    def get_latest_link_token(self):
        _, mail = self.jobs[-1]
        return re.search(r"token=([\w-]+)", mail["text"])[1]


class Account:
    """Sends requests with one session's bearer token."""

    def __init__(self, client, session):
        self.client = client
        self.token = session["token"]
        self.user_id = session["userId"]

    def send_request(self, method, url, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return self.client.request(method, url, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def get_snapshot(self):
        return self.get("/sync").raise_for_status().json()

    def set_entitlement(self, status):
        body = {"store": "apple", "receipt": f"fake:{status}:monthly"}
        self.post("/billing/purchases", json=body).raise_for_status()


def run_concurrently(function, count):
    """Call `function(index)` in `count` threads and return the results in index order."""
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(function, range(count)))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]
