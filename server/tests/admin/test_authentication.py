from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from ritma.editors.models import EditorSessionModel
from ritma.editors.service import MAX_FAILURES_PER_EMAIL, MAX_FAILURES_PER_IP
from tests.admin.support import COACH_FIELDS, EMAIL, PASSWORD, is_signed_in, submit_login

API_WRITES = [
    ("POST", "/images"),
    ("PUT", "/classes/1/upload"),
    ("POST", "/classes/1/upload/retry"),
    ("DELETE", "/classes/1/upload"),
]
API_READS = [("GET", "/session"), ("GET", "/options/classes"), ("GET", "/classes/1/video")]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/"),
        ("GET", "/classes/list"),
        ("POST", "/classes/create"),
        ("POST", "/classes/edit/1"),
        ("POST", "/classes/delete/1"),
    ],
)
def test_pages_need_an_editor(member, method, path):
    assert member.send_request(method, f"/admin{path}").url.path == "/admin/login"


@pytest.mark.parametrize(("method", "path"), API_READS + API_WRITES)
def test_json_routes_need_an_editor(member, method, path):
    assert member.send_request(method, f"/admin/api{path}").status_code == 401


def test_upload_is_not_read_without_an_editor(client):
    chunks = iter([b"video"])
    client.put("/admin/api/classes/1/upload", content=chunks)
    assert list(chunks) == [b"video"]


def test_login_keeps_the_small_body_limit(client):
    assert client.post("/admin/login", data={"email": "x" * 300_000}).status_code == 413


def test_email_is_trimmed_and_case_insensitive(client, editor_account):
    submit_login(client, email=" Editor@Example.com ")
    assert is_signed_in(client)


@pytest.mark.parametrize(
    "credentials",
    [{"password": "wrong"}, {"password": "x" * 5000}, {"email": "other\x00@example.com"}],
)
def test_wrong_credentials_are_refused(client, editor_account, credentials):
    assert "don’t match" in submit_login(client, **credentials).text
    assert not is_signed_in(client)


def test_repeated_failures_lock_the_email_address(client, editor_account):
    for _ in range(MAX_FAILURES_PER_EMAIL):
        submit_login(client, password="wrong")
    assert submit_login(client).status_code == 429


def test_failures_across_email_addresses_lock_the_client(client, editor_account):
    for index in range(MAX_FAILURES_PER_IP):
        submit_login(client, email=f"editor{index}@example.com")
    assert submit_login(client).status_code == 429


def test_successful_logins_are_not_throttled(client, editor_account):
    responses = [submit_login(client) for _ in range(MAX_FAILURES_PER_EMAIL + 1)]
    assert responses[-1].url.path == "/admin/"


def test_login_needs_the_csrf_token(client, editor_account):
    response = client.post("/admin/login", data={"email": EMAIL, "password": PASSWORD})
    assert response.status_code == 403


@pytest.mark.parametrize("path", ["/coaches/create", "/coaches/delete/1", "/logout"])
def test_forms_need_the_csrf_token(client, editor, path):
    response = client.post(f"/admin{path}", data=COACH_FIELDS | {"csrf_token": "wrong"})
    assert response.status_code == 403


@pytest.mark.parametrize(("method", "path"), API_WRITES)
def test_json_writes_need_the_csrf_token(client, editor, method, path):
    assert client.request(method, f"/admin/api{path}").status_code == 403


def test_sign_out_revokes_copies_of_the_cookie(client, editor):
    cookies = dict(client.cookies)
    client.post("/admin/logout", data={"csrf_token": editor.csrf_token})
    client.cookies = cookies
    assert not is_signed_in(client)


def test_session_expires(client, editor, database):
    database.execute(update(EditorSessionModel).values(expires_at=datetime.now(UTC)))
    assert not is_signed_in(client)
