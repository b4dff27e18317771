from collections import Counter
from datetime import timedelta

from ritma.rate_limits.models import RateLimitModel
from ritma.tv.approval import MAX_FAILURES_PER_ACCOUNT, MAX_FAILURES_PER_IP
from tests.support import run_concurrently
from tests.tv.support import WRONG_CODE, age_rows, approve_code


def submit_wrong_codes(account, count):
    return [approve_code(account, WRONG_CODE) for _ in range(count)]


def test_correct_code_works_after_four_wrong_ones(visitor, pairing):
    submit_wrong_codes(visitor, 4)
    assert approve_code(visitor, pairing["code"]).status_code == 200


def test_five_wrong_codes_lock_out_the_correct_one(visitor, pairing):
    submit_wrong_codes(visitor, 5)
    response = approve_code(visitor, pairing["code"])
    assert (response.status_code, response.json()["code"]) == (429, "tv_pairing_locked")


def test_fifth_wrong_code_announces_the_lockout(visitor):
    headers = [response.headers.get("Retry-After") for response in submit_wrong_codes(visitor, 5)]
    assert headers == [None, None, None, None, "300"]


def test_lockout_starts_at_the_fifth_wrong_code(database, visitor):
    submit_wrong_codes(visitor, 4)
    age_rows(database, RateLimitModel, timedelta(minutes=4))
    _, refused = submit_wrong_codes(visitor, 2)
    assert 270 < int(refused.headers["Retry-After"]) <= 300


def test_attempts_during_the_lockout_do_not_extend_it(database, visitor):
    submit_wrong_codes(visitor, 5)
    age_rows(database, RateLimitModel, timedelta(minutes=4))
    _, refused = submit_wrong_codes(visitor, 2)
    assert int(refused.headers["Retry-After"]) <= 60


def test_five_new_attempts_are_allowed_after_five_minutes(database, visitor):
    submit_wrong_codes(visitor, 5)
    age_rows(database, RateLimitModel, timedelta(minutes=5))
    statuses = [response.status_code for response in submit_wrong_codes(visitor, 6)]
    assert statuses == [404, 404, 404, 404, 404, 429]


def test_correct_code_does_not_reset_the_count(visitor, pairing):
    submit_wrong_codes(visitor, 4)
    approve_code(visitor, pairing["code"])
    assert [response.status_code for response in submit_wrong_codes(visitor, 2)] == [404, 429]


def test_concurrent_requests_get_exactly_five_attempts(visitor):
    statuses = run_concurrently(lambda _: approve_code(visitor, WRONG_CODE).status_code, 20)
    assert Counter(statuses) == {404: 5, 429: 15}


def test_lockout_does_not_affect_another_account(visitor, member, pairing):
    submit_wrong_codes(visitor, 5)
    assert approve_code(member, pairing["code"]).status_code == 200


def test_many_accounts_on_one_address_share_a_wider_limit(sign_in, visitor):
    for index in range(MAX_FAILURES_PER_IP // MAX_FAILURES_PER_ACCOUNT):
        submit_wrong_codes(sign_in(f"user{index}@example.com"), MAX_FAILURES_PER_ACCOUNT)
    assert approve_code(visitor, WRONG_CODE).status_code == 429
