import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from ritma.app import create_app
from ritma.jobs.celery_app import create_celery_app
from ritma.mail.tasks import SEND_MAIL_TASK
from ritma.transcoding.tasks import TRANSCODE_TASK
from tests.support import find_free_port


@pytest.fixture
def create_client(settings, services, database):
    return lambda **overrides: TestClient(
        create_app(settings.model_copy(update=overrides), services)
    )


@pytest.mark.parametrize("path", ["/health", "/admin/"])
def test_unreachable_database_is_reported(create_client, path):
    database_url = f"postgresql+psycopg://127.0.0.1:{find_free_port()}/ritma"
    with create_client(database_url=database_url) as client:
        assert client.get(path).status_code == 503


def test_api_replaces_connections_that_the_database_closed(create_client, settings, database):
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
        assert client.get("/health").status_code == 200


def test_exhausted_pool_is_reported(create_client, monkeypatch):
    monkeypatch.setattr("ritma.core.database.POOL_TIMEOUT_SECONDS", 0)
    with create_client(database_pool_size=1) as client:
        holder = client.app.state.session_factory()
        client.portal.call(holder.connection)
        response = client.get("/health")
        client.portal.call(holder.close)
    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_connection_rolls_back_again_after_an_autocommit_route(
    create_client, visitor, content, monkeypatch
):
    monkeypatch.setattr("ritma.activity.service.MAX_FAVOURITES", 0)
    with create_client(database_pool_size=1) as visitor.client:
        visitor.get("/classes").raise_for_status()
        assert visitor.put(f"/favourites/{content.create_class().id}").status_code == 409
        assert visitor.get_snapshot()["favourites"] == []


def test_tv_app_is_served_beside_the_pairing_routes(create_client, tmp_path):
    (tmp_path / "index.html").write_text("TV app")
    with create_client(tv_directory=tmp_path) as client:
        assert client.get("/tv/").text == "TV app"
        assert client.post("/tv/pair", json={"tvDeviceId": "living-room"}).is_success


def test_api_starts_without_a_tv_build(create_client, tmp_path):
    with create_client(tv_directory=tmp_path / "missing") as client:
        assert client.get("/tv/").status_code == 404


@pytest.mark.parametrize(("task", "queue"), [(TRANSCODE_TASK, "video"), (SEND_MAIL_TASK, "celery")])
def test_transcoding_and_mail_use_separate_queues(settings, task, queue):
    assert create_celery_app(settings).amqp.router.route({}, task)["queue"].name == queue
