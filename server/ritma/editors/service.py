from datetime import UTC, datetime, timedelta

from email_validator import EmailNotValidError, validate_email
from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.schemas import clean_text
from ritma.core.tokens import generate_secret_token, hash_token
from ritma.editors.models import EditorModel, EditorSessionModel
from ritma.rate_limits.service import consume_attempt

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256
SESSION_LIFETIME = timedelta(days=7)
LOGIN_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL = 5
MAX_FAILURES_PER_IP = 20

password_context = CryptContext(schemes=["argon2"])


class EditorError(Exception):
    """A refused change to an editor. The message is written for the operator."""


def normalize_email(email: str) -> str:
    return clean_text(email).lower()


def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise EditorError(
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        )
    return password_context.hash(password)


def verify_password(password: str, editor: EditorModel | None) -> bool:
    # Without a hash, passlib verifies a dummy one, so an unknown address takes as long to refuse.
    password_hash = editor.password_hash if editor else None
    return len(password) <= MAX_PASSWORD_LENGTH and password_context.verify(password, password_hash)


async def find_editor(database: AsyncSession, email: str) -> EditorModel | None:
    return await database.scalar(select(EditorModel).filter_by(email=normalize_email(email)))


async def load_editor(database: AsyncSession, email: str) -> EditorModel:
    editor = await find_editor(database, email)
    if editor is None:
        raise EditorError(f"There is no editor with the address {email}.")
    return editor


async def create_editor(database: AsyncSession, *, email: str, password: str) -> None:
    email = normalize_email(email)
    try:
        validate_email(email, check_deliverability=False)
    except EmailNotValidError as error:
        raise EditorError(str(error)) from None
    if await find_editor(database, email):
        raise EditorError(f"An editor with the address {email} already exists.")
    database.add(EditorModel(email=email, password_hash=hash_password(password)))


async def reset_password(database: AsyncSession, *, email: str, password: str) -> None:
    """Set a new password and revoke the editor's sessions."""
    editor = await load_editor(database, email)
    editor.password_hash = hash_password(password)
    await database.execute(delete(EditorSessionModel).filter_by(editor_id=editor.id))


async def delete_editor(database: AsyncSession, *, email: str) -> None:
    await database.delete(await load_editor(database, email))


async def start_session(
    database: AsyncSession, *, email: str, password: str, client_address: str
) -> str | None:
    """Return a session token, or None for wrong credentials. Raises `RateLimitedError`."""
    attempt_limits = {
        f"editor-login-ip:{client_address}": MAX_FAILURES_PER_IP,
        f"editor-login-email:{normalize_email(email)}": MAX_FAILURES_PER_EMAIL,
    }
    async with database.begin_nested() as attempt:
        for key, max_attempts in attempt_limits.items():
            await consume_attempt(database, key=key, max_attempts=max_attempts, window=LOGIN_WINDOW)
        editor = await find_editor(database, email)
        if not await run_in_threadpool(verify_password, password, editor) or editor is None:
            return None
        editor_id = editor.id
        # Only failures count towards the limits.
        await attempt.rollback()
    token = generate_secret_token()
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    database.add(
        EditorSessionModel(token_hash=hash_token(token), editor_id=editor_id, expires_at=expires_at)
    )
    return token


async def find_session_editor(database: AsyncSession, token: str) -> EditorModel | None:
    return await database.scalar(
        select(EditorModel)
        .join(EditorSessionModel)
        .where(EditorSessionModel.token_hash == hash_token(token))
        .where(EditorSessionModel.expires_at > func.now())
    )


async def revoke_session(database: AsyncSession, token: str) -> None:
    await database.execute(delete(EditorSessionModel).filter_by(token_hash=hash_token(token)))
