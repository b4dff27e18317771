from datetime import UTC, datetime, timedelta

import pytest
from jose import jwt
from sqlalchemy import select, update

from ritma.accounts.models import DeviceModel


def test_request_without_a_token_is_unauthorized(client):
    assert client.get("/sync").status_code == 401


def test_token_signed_with_another_key_is_unauthorized(visitor):
    visitor.token = jwt.encode(jwt.get_unverified_claims(visitor.token), "another key")
    assert visitor.get("/sync").status_code == 401


@pytest.mark.parametrize("path", ["/sync", "/classes", "/classes/count"])
def test_sign_out_revokes_the_token(visitor, path):
    visitor.get(path).raise_for_status()
    visitor.post("/auth/sign-out")
    assert visitor.get(path).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(sign_in):
    phone, tablet = sign_in("hannah@example.com"), sign_in("hannah@example.com")
    phone.post("/auth/sign-out")
    assert tablet.get("/sync").status_code == 200


def test_expired_session_is_unauthorized(visitor, database):
    database.execute(update(DeviceModel).values(expires_at=datetime(2020, 1, 1, tzinfo=UTC)))
    assert visitor.get("/sync").status_code == 401


def test_sync_extends_the_session(visitor, database):
    now = datetime.now(UTC)
    one_day = timedelta(days=1)
    database.execute(
        update(DeviceModel).values(last_seen_at=now - one_day, expires_at=now + one_day)
    )
    visitor.get_snapshot()
    assert database.scalar(select(DeviceModel.expires_at)) > now + timedelta(days=179)
