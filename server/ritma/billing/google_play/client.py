import logging
import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import httpx2
from jose import jwt
from pydantic import BaseModel, SecretStr, ValidationError

from ritma.billing.errors import StoreUnavailableError
from ritma.billing.google_play.payloads import SubscriptionPurchase

GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
GOOGLE_TOKEN_URL = "https://oauth2.googleapis.com/token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
TOKEN_RENEWAL_MARGIN = timedelta(minutes=1)
# A purchase token becomes a path segment, so it may contain no separator and not be "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_PURCHASE_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

logger = logging.getLogger(__name__)


class TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


@contextmanager
def translate_failures(operation: str) -> Iterator[None]:
    """Raise `StoreUnavailableError` for a failed call. The log omits URLs, which hold tokens."""
    try:
        yield
    except httpx2.HTTPStatusError as error:
        logger.warning("Google Play %s failed: HTTP %d", operation, error.response.status_code)
        raise StoreUnavailableError from error
    except (httpx2.HTTPError, ValidationError) as error:
        logger.warning("Google Play %s failed: %s", operation, type(error).__name__)
        raise StoreUnavailableError from error


@dataclass(kw_only=True)
class GooglePlayClient:
    """Calls the Google Play Developer API as a service account."""

    http_client: httpx2.AsyncClient
    api_url: str
    token_url: str
    package_name: str
    client_email: str
    private_key: SecretStr
    access_token: str = field(default="", init=False, repr=False)
    token_renewal_time: datetime | None = field(default=None, init=False)

    async def fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase | None:
        """Return None if Google Play does not recognize `purchase_token`."""
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            return None
        with translate_failures("subscription lookup"):
            response = await self.send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
            if response.status_code in UNKNOWN_PURCHASE_STATUSES:
                return None
            return SubscriptionPurchase.model_validate_json(response.raise_for_status().content)

    async def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{purchase_token}:acknowledge"
        with translate_failures("acknowledgement"):
            response = await self.send_request("POST", path)
            response.raise_for_status()

    async def send_request(self, method: str, path: str) -> httpx2.Response:
        if self.token_renewal_time is None or datetime.now(UTC) >= self.token_renewal_time:
            await self.renew_access_token()
        response = await self.http_client.request(
            method,
            f"{self.api_url}/applications/{self.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {self.access_token}"},
        )
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self.token_renewal_time = None
        return response

    async def renew_access_token(self) -> None:
        now = datetime.now(UTC)
        claims = {
            "iss": self.client_email,
            "aud": self.token_url,
            "scope": SCOPE,
            "iat": now,
            "exp": now + timedelta(hours=1),
        }
        assertion = jwt.encode(claims, self.private_key.get_secret_value(), "RS256")
        with translate_failures("authentication"):
            response = await self.http_client.post(
                self.token_url, data={"grant_type": GRANT_TYPE, "assertion": assertion}
            )
            token = TokenResponse.model_validate_json(response.raise_for_status().content)
        self.access_token = token.access_token
        self.token_renewal_time = now + token.expires_in - TOKEN_RENEWAL_MARGIN
