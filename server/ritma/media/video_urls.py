"""Signed video URLs. The signature is a path segment, so it also covers HLS segments."""

import hmac
import time

from ritma.core.errors import ForbiddenError
from ritma.settings import Settings

URL_LIFETIME_SECONDS = 4 * 60 * 60


def compute_signature(settings: Settings, *, video_key: str, expires: int) -> str:
    secret = settings.secret_key.get_secret_value().encode()
    return hmac.new(secret, f"video:{video_key}:{expires}".encode(), "sha256").hexdigest()


def sign_video_directory_url(settings: Settings, *, base_url: str, video_key: str) -> str:
    expires = int(time.time()) + URL_LIFETIME_SECONDS
    signature = compute_signature(settings, video_key=video_key, expires=expires)
    return f"{base_url}/media/videos/{expires}/{signature}/{video_key}"


def verify_signature(settings: Settings, *, video_key: str, expires: int, signature: str) -> None:
    expected_signature = compute_signature(settings, video_key=video_key, expires=expires)
    is_authentic = hmac.compare_digest(signature.encode(), expected_signature.encode())
    if not is_authentic or expires < time.time():
        raise ForbiddenError("video_link_expired", "That video link has expired. Please try again.")


def build_preview_url(base_url: str, video_key: str) -> str:
    return f"{base_url}/media/previews/{video_key}.mp4"
