import re
from datetime import timedelta

import pytest

from ritma.tv.codes import generate_code
from ritma.tv.models import TvPairingModel
from tests.support import run_concurrently
from tests.tv.support import age_rows, approve_code, pair_tv, poll_pairing, start_pairing


def test_codes_have_six_unambiguous_characters():
    assert all(re.fullmatch("[2-9A-HJKMNP-Z]{6}", generate_code()) for _ in range(500))


def test_code_lasts_ten_minutes(pairing):
    assert pairing["expiresInSeconds"] == 600


def test_code_in_use_is_not_issued_again(client, pairing, monkeypatch):
    codes = iter([pairing["code"], "ABC234"])
    monkeypatch.setattr("ritma.tv.pairings.generate_code", lambda: next(codes))
    assert start_pairing(client, "tv-2")["code"] == "ABC234"


def test_pairing_is_pending_until_approved(client, pairing):
    assert poll_pairing(client, pairing) == {"state": "pending", "token": None, "userId": None}


def test_approved_tv_is_signed_in_to_the_approving_account(visitor):
    assert pair_tv(visitor).get_snapshot()["profile"]["id"] == visitor.user_id


def test_code_ignores_case_spaces_and_punctuation(visitor, pairing):
    code = pairing["code"].lower()
    response = approve_code(visitor, f" {code[:3]}-{code[3:]}\n")
    assert response.json() == {"deviceName": "Living room"}


def test_token_is_delivered_once(client, visitor, pairing):
    approve_code(visitor, pairing["code"])
    states = run_concurrently(lambda _: poll_pairing(client, pairing)["state"], 4)
    assert sorted(states) == ["approved", "expired", "expired", "expired"]


def test_code_cannot_collect_the_token(client, visitor, pairing):
    approve_code(visitor, pairing["code"])
    assert poll_pairing(client, {"deviceSecret": pairing["code"]})["token"] is None


def test_expired_code_is_not_valid(database, visitor, pairing):
    age_rows(database, TvPairingModel, timedelta(minutes=10))
    response = approve_code(visitor, pairing["code"])
    assert (response.status_code, response.json()["message"]) == (404, "Code not valid")


def test_tv_stays_signed_out_when_its_expired_code_is_entered(client, database, visitor, pairing):
    age_rows(database, TvPairingModel, timedelta(minutes=10))
    approve_code(visitor, pairing["code"])
    assert poll_pairing(client, pairing) == {"state": "expired", "token": None, "userId": None}


@pytest.mark.parametrize("code", ["000000", "-", "\x00", "ñandú", "A" * 32])
def test_unknown_code_is_not_valid(visitor, code):
    response = approve_code(visitor, code)
    assert (response.status_code, response.json()["code"]) == (404, "tv_code_invalid")


def test_late_approval_leaves_time_to_collect_the_token(client, database, visitor, pairing):
    age_rows(database, TvPairingModel, timedelta(seconds=580))
    approve_code(visitor, pairing["code"])
    age_rows(database, TvPairingModel, timedelta(seconds=30))
    assert poll_pairing(client, pairing)["state"] == "approved"


def test_approval_can_be_retried(visitor, pairing):
    approve_code(visitor, pairing["code"])
    assert approve_code(visitor, pairing["code"]).status_code == 200


def test_second_account_cannot_take_an_approved_code(visitor, member, pairing):
    approve_code(visitor, pairing["code"])
    assert approve_code(member, pairing["code"]).status_code == 404


def test_new_code_replaces_the_pending_one_of_the_same_tv(client, visitor, pairing):
    start_pairing(client)
    assert approve_code(visitor, pairing["code"]).status_code == 404


def test_tv_is_listed_among_the_accounts_devices(visitor):
    pair_tv(visitor)
    _, tv_device = visitor.get("/devices").json()["items"]
    assert (tv_device["kind"], tv_device["name"]) == ("tv", "Living room")


def test_tv_cannot_approve_another_tv(client, visitor):
    tv = pair_tv(visitor)
    assert approve_code(tv, start_pairing(client, "tv-2")["code"]).status_code == 403


def test_tv_cannot_revoke_a_device(visitor):
    [phone_device] = visitor.get("/devices").json()["items"]
    assert pair_tv(visitor).delete(f"/devices/{phone_device['id']}").status_code == 403


def test_tv_cannot_delete_the_account(visitor):
    assert pair_tv(visitor).delete("/account").status_code == 403


def test_tv_can_sign_itself_out(visitor):
    tv = pair_tv(visitor)
    tv.post("/auth/sign-out")
    assert tv.get("/sync").status_code == 401
