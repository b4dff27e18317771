from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.accounts.models import EmailLinkModel
from ritma.accounts.schemas import Language
from ritma.accounts.translations import SIGN_IN_TEXT
from ritma.core.errors import BadRequestError
from ritma.core.templates import render_template
from ritma.core.tokens import generate_secret_token, hash_token
from ritma.rate_limits.service import consume_attempt, delete_attempts
from ritma.settings import Settings

LINK_LIFETIME_MINUTES = 15


def get_address_limit_key(email: str) -> str:
    return f"email-link:address:{email}"


async def create_link_token(
    database: AsyncSession, settings: Settings, *, email: str, client_address: str
) -> str:
    for key, max_attempts in (
        (f"email-link:ip:{client_address}", settings.email_links_per_ip_per_hour),
        (get_address_limit_key(email), settings.email_links_per_address_per_hour),
    ):
        await consume_attempt(
            database, key=key, max_attempts=max_attempts, window=timedelta(hours=1)
        )
    token = generate_secret_token()
    expires_at = datetime.now(UTC) + timedelta(minutes=LINK_LIFETIME_MINUTES)
    database.add(EmailLinkModel(token_hash=hash_token(token), email=email, expires_at=expires_at))
    return token


async def consume_link_token(database: AsyncSession, token: str) -> str:
    """Delete the link and return its email address. Concurrent calls succeed at most once."""
    email = await database.scalar(
        delete(EmailLinkModel)
        .where(
            EmailLinkModel.token_hash == hash_token(token), EmailLinkModel.expires_at > func.now()
        )
        .returning(EmailLinkModel.email)
    )
    if email is None:
        raise BadRequestError(
            "link_invalid", "That sign-in link has expired or was already used. Ask for a new one."
        )
    return email


async def delete_links(database: AsyncSession, *, email: str) -> None:
    """Delete the unused links sent to `email`, and the count of its link requests."""
    await delete_attempts(database, key=get_address_limit_key(email))
    await database.execute(delete(EmailLinkModel).where(EmailLinkModel.email == email))


def render_link_mail(*, link: str, language: Language) -> dict[str, str]:
    """Return the `subject`, `text` and `html` of the sign-in email."""
    text = SIGN_IN_TEXT[language]
    context = {"text": text, "link": link, "language": language, "minutes": LINK_LIFETIME_MINUTES}
    return {
        "subject": text["subject"],
        "text": render_template("sign_in_mail.txt", **context),
        "html": render_template("sign_in_mail.html", **context),
    }
