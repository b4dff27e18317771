from fastapi import APIRouter
from sqlalchemy import delete

from ritma.accounts.dependencies import CurrentPrincipal
from ritma.accounts.email_links import consume_link_token, create_link_token, render_link_mail
from ritma.accounts.models import DeviceModel
from ritma.accounts.schemas import EmailLinkRequest, EmailLinkVerification, SessionToken
from ritma.accounts.sessions import create_session
from ritma.accounts.users import get_or_create_user
from ritma.dependencies import AppServices, AppSettings, BaseUrl, ClientAddress, Database
from ritma.mail.tasks import SEND_MAIL_TASK

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post("/email-link", status_code=204)
async def request_email_link(
    body: EmailLinkRequest,
    database: Database,
    settings: AppSettings,
    services: AppServices,
    base_url: BaseUrl,
    client_address: ClientAddress,
) -> None:
    """Email a sign-in link. The response is the same for known and unknown addresses."""
    token = await create_link_token(
        database, settings, email=body.email, client_address=client_address
    )
    link = f"{base_url}/sign-in?language={body.language}&token={token}"
    mail = render_link_mail(link=link, language=body.language)
    await services.job_queue.enqueue_job(SEND_MAIL_TASK, to=body.email, **mail)


@router.post("/email-link/verify")
async def verify_email_link(
    body: EmailLinkVerification, database: Database, settings: AppSettings
) -> SessionToken:
    email = await consume_link_token(database, body.token)
    user = await get_or_create_user(database, email=email)
    return create_session(database, settings, user_id=user.id, device_name=body.device_name)


@router.post("/sign-out", status_code=204)
async def sign_out(principal: CurrentPrincipal, database: Database) -> None:
    await database.execute(delete(DeviceModel).where(DeviceModel.id == principal.device_id))
