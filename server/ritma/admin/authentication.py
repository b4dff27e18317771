"""Editor sessions and CSRF protection."""

from hmac import compare_digest

from sqladmin.authentication import AuthenticationBackend
from starlette.exceptions import HTTPException
from starlette.requests import Request

from ritma.admin.transactions import begin_transaction
from ritma.core.errors import ForbiddenError, UnauthorizedError
from ritma.core.tokens import generate_secret_token
from ritma.dependencies import get_client_address
from ritma.editors.service import (
    SESSION_LIFETIME,
    find_session_editor,
    revoke_session,
    start_session,
)
from ritma.settings import Settings

BASE_PATH = "/admin"
SAFE_METHODS = ("GET", "HEAD")
CSRF_MESSAGE = "This page is out of date. Go back, reload it and try again."


def get_csrf_token(request: Request) -> str:
    return str(request.session.setdefault("csrf_token", generate_secret_token()))


def is_valid_csrf_token(request: Request, token: object) -> bool:
    return compare_digest(str(token).encode(), get_csrf_token(request).encode())


async def check_csrf_field(request: Request) -> None:
    form = await request.form(max_files=0)
    if not is_valid_csrf_token(request, form.get("csrf_token")):
        raise HTTPException(403, CSRF_MESSAGE)


async def is_signed_in(request: Request) -> bool:
    """Look up the session's editor, and store it in `request.state.editor`."""
    async with begin_transaction(request) as database:
        request.state.editor = await find_session_editor(database, request.session.get("token", ""))
    return request.state.editor is not None


async def require_editor(request: Request) -> None:
    """Dependency for the JSON routes. It reads only headers, so it runs before any upload."""
    if not await is_signed_in(request):
        raise UnauthorizedError(
            "signed_out", "You’ve been signed out. Sign in again in a new tab, then try again here."
        )
    csrf_token = request.headers.get("X-CSRF-Token")
    if request.method not in SAFE_METHODS and not is_valid_csrf_token(request, csrf_token):
        raise ForbiddenError("invalid_csrf_token", CSRF_MESSAGE)


class EditorAuthentication(AuthenticationBackend):
    def __init__(self, settings: Settings) -> None:
        super().__init__(
            settings.secret_key.get_secret_value(),
            session_cookie="ritma_editor",
            path=BASE_PATH,
            max_age=int(SESSION_LIFETIME.total_seconds()),
            https_only=settings.public_url.startswith("https:"),
        )

    async def login(self, request: Request) -> bool:
        await check_csrf_field(request)
        form = await request.form()
        async with begin_transaction(request) as database:
            token = await start_session(
                database,
                email=str(form.get("email", "")),
                password=str(form.get("password", "")),
                client_address=await get_client_address(request),
            )
        if token is not None:
            request.session.update(token=token, csrf_token=generate_secret_token())
        return token is not None

    async def logout(self, request: Request) -> bool:
        await check_csrf_field(request)
        async with begin_transaction(request) as database:
            await revoke_session(database, request.session.get("token", ""))
        request.session.clear()
        return True

    async def authenticate(self, request: Request) -> bool:
        if not await is_signed_in(request):
            return False
        if request.method not in SAFE_METHODS:
            await check_csrf_field(request)
        return True
