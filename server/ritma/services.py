from collections.abc import Callable
from dataclasses import dataclass

from starlette.requests import HTTPConnection

from ritma.billing.verifier import PurchaseVerifier, Store
from ritma.jobs.queue import JobQueue
from ritma.media.video_storage import VideoStorage


@dataclass(frozen=True, kw_only=True)
class Services:
    """External dependencies that an entry point passes to `create_app`."""

    job_queue: JobQueue
    video_storage: VideoStorage
    purchase_verifiers: dict[Store, PurchaseVerifier]
    resolve_base_url: Callable[[HTTPConnection], str]
