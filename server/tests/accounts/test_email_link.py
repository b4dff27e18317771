from datetime import UTC, datetime

import pytest
from sqlalchemy import select, update

from ritma.accounts.models import EmailLinkModel
from tests.support import run_concurrently


def request_link(client, email="hannah@example.com", **fields):
    return client.post("/auth/email-link", json={"email": email} | fields)


def verify_link(client, token):
    return client.post("/auth/email-link/verify", json={"token": token})


@pytest.fixture
def token(client, job_queue):
    request_link(client)
    return job_queue.get_latest_link_token()


def test_link_signs_in_to_the_account_of_its_address(sign_in):
    assert sign_in("hannah@example.com").get_snapshot()["profile"]["email"] == "hannah@example.com"


def test_address_ignores_case_and_surrounding_spaces(sign_in):
    assert sign_in(" Hannah@Example.COM ").user_id == sign_in("hannah@example.com").user_id


def test_response_is_the_same_for_known_and_unknown_addresses(client, member):
    known = request_link(client, "member@example.com")
    unknown = request_link(client, "unknown@example.com")
    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_concurrent_verifications_succeed_once(client, token):
    statuses = run_concurrently(lambda _: verify_link(client, token).status_code, 6)
    assert sorted(statuses) == [200, 400, 400, 400, 400, 400]


def test_expired_link_is_refused(client, database, token):
    database.execute(update(EmailLinkModel).values(expires_at=datetime(2020, 1, 1, tzinfo=UTC)))
    assert verify_link(client, token).json()["code"] == "link_invalid"


def test_stored_hash_is_not_accepted_as_a_token(client, database, token):
    assert verify_link(client, database.scalar(select(EmailLinkModel.token_hash))).is_client_error


def test_get_and_head_do_not_consume_the_link(client, token):
    client.get("/sign-in", params={"token": token}).raise_for_status()
    client.head("/sign-in", params={"token": token}).raise_for_status()
    assert verify_link(client, token).status_code == 200


def test_sixth_link_for_one_address_is_rate_limited(client):
    assert [request_link(client).status_code for _ in range(6)] == [204] * 5 + [429]


def test_thirty_first_link_from_one_ip_address_is_rate_limited(client):
    statuses = [request_link(client, f"user{index}@example.com").status_code for index in range(31)]
    assert statuses == [204] * 30 + [429]


@pytest.mark.parametrize("email", ["hannah", "hannah@", "a@example.com\nBcc: b@example.com"])
def test_malformed_address_is_refused_by_field_name(client, email):
    assert request_link(client, email).json()["message"].startswith("email: ")


def test_mail_uses_the_requested_language(client, job_queue):
    request_link(client, language="es")
    assert job_queue.jobs[0][1]["subject"] == "Tu enlace para entrar en Ritma"
