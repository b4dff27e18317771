from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete

from ritma.accounts.dependencies import require_session
from ritma.accounts.models import DeviceKind
from ritma.accounts.sessions import Principal
from ritma.core.tokens import hash_token
from ritma.models import metadata
from ritma.rate_limits.models import RateLimitModel
from tests.security.support import dump_tables, find_user_tables, populate_account
from tests.tv.support import pair_tv

# These counters belong to an IP address, not to an account.
IP_LIMIT_KEYS = ["email-link:ip:testclient", "tv-code:ip:testclient", "tv-approval:ip:testclient"]


def dump_all_but_ip_limits(database):
    key_hashes = [hash_token(key) for key in IP_LIMIT_KEYS]
    database.execute(delete(RateLimitModel).where(RateLimitModel.key_hash.in_(key_hashes)))
    return dump_tables(database, metadata.sorted_tables)


def test_populated_account_has_a_row_in_every_user_table(database, visitor, class_id):
    populate_account(visitor, class_id=class_id)
    rows_by_table = dump_tables(database, find_user_tables())
    assert [name for name, rows in rows_by_table.items() if not rows] == []


def test_deletion_removes_the_accounts_rows_and_no_others(database, sign_in, member, class_id):
    populate_account(member, class_id=class_id)
    expected = dump_all_but_ip_limits(database)
    account = sign_in("hannah@example.com")
    populate_account(account, class_id=class_id)
    account.delete("/account").raise_for_status()
    assert dump_all_but_ip_limits(database) == expected


def test_deletion_signs_out_every_device(visitor):
    tv = pair_tv(visitor)
    visitor.delete("/account")
    assert (visitor.get("/sync").status_code, tv.get("/sync").status_code) == (401, 401)


def test_same_email_starts_a_new_account_after_deletion(sign_in, member):
    member.delete("/account")
    assert sign_in("member@example.com").user_id != member.user_id


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("PATCH", "/profile"),
        ("PUT", "/hydration/2026-01-11"),
        ("PUT", "/mood/2026-01-11"),
        ("PUT", "/playback-positions/{class_id}"),
    ],
)
def test_request_authenticated_before_the_deletion_is_unauthorized(
    client, visitor, class_id, method, path
):
    principal = Principal(UUID(visitor.user_id), uuid4(), DeviceKind.MOBILE)
    client.app.dependency_overrides[require_session] = lambda: principal
    visitor.delete("/account").raise_for_status()
    body = {"amountMl": 1, "score": 1, "positionSeconds": 1, "updatedAt": "2026-01-11T08:00:00Z"}
    response = visitor.send_request(method, path.format(class_id=class_id), json=body)
    assert response.status_code == 401
