from types import SimpleNamespace

import pytest

from ritma.identity.key_set import MIN_FETCH_INTERVAL_SECONDS, RemoteKeySet
from tests.identity.support import PROVIDER_KEY, SigningKey

pytestmark = pytest.mark.anyio

ROTATED_KEY = SigningKey("key-2")


@pytest.fixture
def clock():
    return SimpleNamespace(seconds=0)


@pytest.fixture
async def key_set(provider_server, clock):
    """A key set that has cached `PROVIDER_KEY` for 100 seconds."""
    provider_server.publish_keys(PROVIDER_KEY, headers={"Cache-Control": "public, max-age=100"})
    url = f"{provider_server.url}/keys"
    key_set = RemoteKeySet(provider_server.http_client, url, lambda: clock.seconds)
    await key_set.find_key(PROVIDER_KEY.key_id)
    return key_set


async def test_keys_are_cached_until_max_age(key_set, provider_server, clock):
    clock.seconds = 99
    await key_set.find_key(PROVIDER_KEY.key_id)
    assert len(provider_server.get_requests("/keys")) == 1


async def test_withdrawn_key_is_dropped_after_max_age(key_set, provider_server, clock):
    provider_server.publish_keys(ROTATED_KEY)
    clock.seconds = 100
    assert await key_set.find_key(PROVIDER_KEY.key_id) is None


async def test_new_key_is_fetched_before_max_age(key_set, provider_server, clock):
    provider_server.publish_keys(PROVIDER_KEY, ROTATED_KEY)
    clock.seconds = MIN_FETCH_INTERVAL_SECONDS
    assert await key_set.find_key(ROTATED_KEY.key_id) == ROTATED_KEY.public_jwk


async def test_unknown_key_ids_cause_one_fetch_per_interval(key_set, provider_server, clock):
    clock.seconds = MIN_FETCH_INTERVAL_SECONDS
    for index in range(5):
        await key_set.find_key(f"unknown-{index}")
    assert len(provider_server.get_requests("/keys")) == 2


async def test_cached_keys_are_used_during_an_outage(key_set, provider_server, clock):
    provider_server.set_response("/keys", status=503)
    clock.seconds = 100
    assert await key_set.find_key(PROVIDER_KEY.key_id) == PROVIDER_KEY.public_jwk
