import asyncio
import logging
import math
import re
import time
from collections.abc import Callable
from typing import Any

import httpx2
from pydantic import BaseModel, Field, ValidationError

from ritma.identity.errors import ProviderUnavailableError

DEFAULT_MAX_AGE_SECONDS = 3600
MIN_FETCH_INTERVAL_SECONDS = 10

JsonWebKey = dict[str, Any]

logger = logging.getLogger(__name__)


class KeySetDocument(BaseModel):
    keys: list[JsonWebKey] = Field(min_length=1)


class RemoteKeySet:
    """A cache of the JSON Web Key Set at `url`. Cached keys stay in use while fetches fail."""

    def __init__(
        self,
        http_client: httpx2.AsyncClient,
        url: str,
        read_clock: Callable[[], float] = time.monotonic,
    ) -> None:
        self.http_client = http_client
        self.url = url
        self.read_clock = read_clock
        self.keys: dict[str, JsonWebKey] = {}
        self.expires_at = -math.inf
        self.next_fetch_at = -math.inf
        self.has_fetch_failed = False
        self.fetch_lock = asyncio.Lock()

    async def find_key(self, key_id: str) -> JsonWebKey | None:
        """Return the key, after a rate-limited fetch if `key_id` is unknown or the cache stale."""
        if key_id not in self.keys or self.read_clock() >= self.expires_at:
            async with self.fetch_lock:
                if self.read_clock() >= self.next_fetch_at:
                    await self.fetch_keys()
        if key_id not in self.keys and self.has_fetch_failed:
            raise ProviderUnavailableError
        return self.keys.get(key_id)

    async def fetch_keys(self) -> None:
        try:
            response = await self.http_client.get(self.url)
            document = KeySetDocument.model_validate_json(response.raise_for_status().content)
        except (httpx2.HTTPError, ValidationError) as error:
            logger.warning("Fetching the key set at %s failed: %r", self.url, error)
            self.has_fetch_failed = True
        else:
            self.keys = {key["kid"]: key for key in document.keys if "kid" in key}
            max_age = parse_max_age(response.headers.get("Cache-Control", ""))
            self.expires_at = self.read_clock() + max_age
            self.has_fetch_failed = False
        self.next_fetch_at = self.read_clock() + MIN_FETCH_INTERVAL_SECONDS


def parse_max_age(cache_control: str) -> int:
    match = re.search(r"max-age=(\d+)", cache_control)
    return int(match[1]) if match else DEFAULT_MAX_AGE_SECONDS
