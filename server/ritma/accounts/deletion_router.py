from email.utils import parseaddr
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Header
from fastapi.responses import HTMLResponse

from ritma.accounts.deletion import delete_user
from ritma.accounts.dependencies import MobilePrincipal
from ritma.accounts.schemas import Language
from ritma.accounts.translations import DELETION_TEXT
from ritma.core.templates import render_template
from ritma.dependencies import AppServices, AppSettings, Database
from ritma.identity.service import load_apple_refresh_tokens

router = APIRouter(tags=["accounts"])


@router.delete("/account", status_code=204)
async def delete_account(
    principal: MobilePrincipal,
    database: Database,
    services: AppServices,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the account and its data. Apple's tokens are revoked after the response."""
    if services.apple_token_client is not None:
        for refresh_token in await load_apple_refresh_tokens(database, principal.user_id):
            background_tasks.add_task(services.apple_token_client.revoke_token, refresh_token)
    await delete_user(database, principal.user_id)


@router.api_route("/delete-account", methods=["GET", "HEAD"], include_in_schema=False)
async def show_deletion_page(
    settings: AppSettings,
    language: Language | None = None,
    accept_language: Annotated[str, Header()] = "",
) -> HTMLResponse:
    if language is None:
        language = "es" if accept_language.lower().startswith("es") else "en"
    _, contact_address = parseaddr(settings.mail_sender)
    page = render_template(
        "deletion_page.html",
        text=DELETION_TEXT[language],
        language=language,
        contact_address=contact_address,
    )
    return HTMLResponse(page, headers={"Vary": "Accept-Language"})
