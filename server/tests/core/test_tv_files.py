import pytest


@pytest.fixture
def client(create_client, tmp_path):
    (tmp_path / "index.html").write_text("TV app")
    with create_client(tv_directory=tmp_path) as client:
        yield client


def test_tv_app_is_served(client):
    assert client.get("/tv/").text == "TV app"


def test_tv_app_does_not_shadow_the_pairing_routes(client):
    assert client.post("/tv/pair", json={"tvDeviceId": "living-room"}).is_success


def test_api_starts_without_a_tv_build(create_client, tmp_path):
    with create_client(tv_directory=tmp_path / "missing") as client:
        assert client.get("/tv/").status_code == 404
