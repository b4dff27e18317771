from contextlib import ExitStack, contextmanager
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from ritma.app import create_app
from ritma.tv.models import TvPairingModel
from tests.tv.support import age_rows, approve_code, poll_pairing, start_pairing

SELECT_LISTENER_PIDS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'"
)


@contextmanager
def open_socket(client, pairing, expected_state="pending"):
    with client.websocket_connect("/tv/pair/events") as socket:
        socket.send_json({"deviceSecret": pairing["deviceSecret"]})
        assert socket.receive_json() == {"state": expected_state}
        yield socket


def approve_watched_pairing(client, account):
    """Approve a new pairing while `client` has a socket open for it, and return the event."""
    pairing = start_pairing(client)
    with open_socket(client, pairing) as socket:
        approve_code(account, pairing["code"]).raise_for_status()
        return socket.receive_json()


def test_approval_is_reported(client, visitor):
    assert approve_watched_pairing(client, visitor) == {"state": "approved"}


def test_approval_reaches_a_socket_on_another_worker(settings, services, visitor):
    with TestClient(create_app(settings, services)) as other_worker:
        assert approve_watched_pairing(other_worker, visitor) == {"state": "approved"}


def test_socket_leaves_the_token_for_the_poll(client, visitor, pairing):
    approve_code(visitor, pairing["code"])
    with open_socket(client, pairing, expected_state="approved"):
        assert poll_pairing(client, pairing)["token"] is not None


def test_expiry_is_reported(client, database, pairing):
    age_rows(database, TvPairingModel, timedelta(seconds=597))
    with open_socket(client, pairing) as socket:
        assert socket.receive_json() == {"state": "expired"}


def test_socket_closes_after_reporting_an_unknown_secret_as_expired(client):
    with (
        open_socket(client, {"deviceSecret": "unknown"}, expected_state="expired") as socket,
        pytest.raises(WebSocketDisconnect),
    ):
        socket.receive_json()


@pytest.mark.parametrize("content", [{"text": "{"}, {"text": "{}"}, {"bytes": b"\xff"}])
def test_malformed_first_message_closes_the_socket(client, content):
    with client.websocket_connect("/tv/pair/events") as socket:
        socket.send({"type": "websocket.receive"} | content)
        assert socket.receive()["code"] == 1008


def test_sockets_share_one_connection_outside_the_pool(client, database, settings, visitor):
    with ExitStack() as sockets:
        for index in range(settings.database_pool_size + 1):
            sockets.enter_context(open_socket(client, start_pairing(client, f"idle-tv-{index}")))
        approve_watched_pairing(client, visitor)
        assert len(database.scalars(SELECT_LISTENER_PIDS).all()) == 1


def test_approval_is_reported_after_the_listener_loses_its_connection(client, database, visitor):
    approve_watched_pairing(client, visitor)
    listener_pid = database.scalars(SELECT_LISTENER_PIDS).one()
    database.execute(text("SELECT pg_terminate_backend(:pid)"), {"pid": listener_pid})
    assert approve_watched_pairing(client, visitor) == {"state": "approved"}
