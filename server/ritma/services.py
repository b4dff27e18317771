from collections.abc import Callable, Mapping
from dataclasses import dataclass

from starlette.requests import HTTPConnection

from ritma.billing.verifier import NotificationVerifier, PurchaseVerifier, Store
from ritma.identity.verifier import IdentityVerifier, Provider, RefreshTokenClient
from ritma.jobs.queue import JobQueue
from ritma.media.video_storage import VideoStorage


@dataclass(frozen=True, kw_only=True)
class Services:
    """External dependencies that an entry point passes to `create_app`."""

    job_queue: JobQueue
    video_storage: VideoStorage
    identity_verifiers: Mapping[Provider, IdentityVerifier]
    apple_token_client: RefreshTokenClient | None
    purchase_verifiers: Mapping[Store, PurchaseVerifier]
    notification_verifiers: Mapping[Store, NotificationVerifier]
    resolve_base_url: Callable[[HTTPConnection], str]
