import pytest
from sqlalchemy import make_url, text

from tests.support import find_free_port


@pytest.mark.parametrize("path", ["/health", "/admin/"])
def test_unreachable_database_is_reported(create_client, path):
    database_url = f"postgresql+psycopg://127.0.0.1:{find_free_port()}/ritma"
    with create_client(database_url=database_url) as client:
        assert client.get(path).status_code == 503


@pytest.fixture
def disconnected_client(create_client, settings, database):
    """A client of an app whose only pooled connection the database has closed."""
    url = make_url(settings.database_url).update_query_dict({"application_name": "restarted"})
    with create_client(database_url=url.render_as_string(hide_password=False)) as client:
        client.get("/health")
        terminations = database.scalars(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE application_name = 'restarted' AND datname = current_database()"
            )
        )
        assert terminations.all() == [True]
        yield client


def test_api_replaces_connections_that_the_database_closed(disconnected_client):
    assert disconnected_client.get("/health").status_code == 200


def test_write_rolls_back_on_a_replaced_connection(
    disconnected_client, visitor, content, monkeypatch
):
    monkeypatch.setattr("ritma.activity.service.MAX_FAVOURITES", 0)
    visitor.client = disconnected_client
    assert visitor.put(f"/favourites/{content.create_class().id}").status_code == 409
    assert visitor.get_snapshot()["favourites"] == []


def test_exhausted_pool_is_reported(create_client, monkeypatch):
    monkeypatch.setattr("ritma.core.database.POOL_TIMEOUT_SECONDS", 0)
    with create_client(database_pool_size=1) as client:
        blocking_session = client.app.state.session_factory()
        client.portal.call(blocking_session.connection)
        response = client.get("/health")
        client.portal.call(blocking_session.close)
    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


@pytest.mark.parametrize("path", ["/classes", "/sync"])
def test_write_rolls_back_on_the_connection_of_an_autocommit_route(
    create_client, visitor, content, monkeypatch, path
):
    monkeypatch.setattr("ritma.activity.service.MAX_FAVOURITES", 0)
    with create_client(database_pool_size=1) as visitor.client:
        visitor.get(path).raise_for_status()
        assert visitor.put(f"/favourites/{content.create_class().id}").status_code == 409
        assert visitor.get_snapshot()["favourites"] == []
