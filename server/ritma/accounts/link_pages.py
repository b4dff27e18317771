"""Documents that make the emailed HTTPS link open the app."""

from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from ritma.accounts.schemas import Language
from ritma.accounts.translations import SIGN_IN_TEXT
from ritma.core.templates import render_template
from ritma.dependencies import AppSettings

router = APIRouter(include_in_schema=False)


@router.api_route("/sign-in", methods=["GET", "HEAD"])
async def show_sign_in_page(
    token: Annotated[str, Query(max_length=200)], settings: AppSettings, language: Language = "en"
) -> HTMLResponse:
    """Fallback for a link that opens in a browser. It does not consume `token`."""
    page = render_template(
        "sign_in_page.html",
        text=SIGN_IN_TEXT[language],
        language=language,
        app_url=settings.app_url,
        token=token,
    )
    return HTMLResponse(
        page, headers={"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"}
    )


@router.get("/.well-known/apple-app-site-association")
async def get_apple_site_association(settings: AppSettings) -> dict[str, object]:
    team_id = settings.apple_team_id
    app_ids = [f"{team_id}.{settings.app_identifier}"] if team_id else []
    return {"applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/sign-in"}]}]}}


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(settings: AppSettings) -> list[dict[str, object]]:
    if settings.android_certificate_fingerprint is None:
        return []
    target = {
        "namespace": "android_app",
        "package_name": settings.app_identifier,
        "sha256_cert_fingerprints": [settings.android_certificate_fingerprint],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
