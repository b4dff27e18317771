from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncConnection

from ritma.accounts.models import DeviceKind
from ritma.accounts.sessions import Principal, SessionExpiredError, authenticate_token
from ritma.core.errors import ForbiddenError
from ritma.dependencies import AppSettings, Database, SessionFactory

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise SessionExpiredError
    return credentials.credentials


async def require_session(
    credentials: Credentials, database: Database, settings: AppSettings
) -> Principal:
    return await authenticate_token(database, settings, require_token(credentials))


CurrentPrincipal = Annotated[Principal, Depends(require_session)]


async def require_mobile_session(principal: CurrentPrincipal) -> Principal:
    if principal.device_kind is not DeviceKind.MOBILE:
        raise ForbiddenError(
            "mobile_device_required", "Use Ritma on your phone or tablet for this."
        )
    return principal


MobilePrincipal = Annotated[Principal, Depends(require_mobile_session)]


async def require_detached_session(
    credentials: Credentials, session_factory: SessionFactory, settings: AppSettings
) -> Principal:
    """Like `require_session`, but release the database connection before the route runs."""
    async with session_factory() as database:
        return await require_session(credentials, database, settings)


DetachedPrincipal = Annotated[Principal, Depends(require_detached_session)]


async def open_authenticated_connection(
    credentials: Credentials, request: Request
) -> AsyncIterator[AsyncConnection]:
    """Like `require_session`, but yield the autocommit connection that checked the token.

    It is for the most requested reads, where an ORM session and nested dependencies are measurable.
    """
    token = require_token(credentials)
    async with request.app.state.autocommit_engine.connect() as connection:
        await authenticate_token(connection, request.app.state.settings, token)
        yield connection


AuthenticatedConnection = Annotated[
    AsyncConnection, Depends(open_authenticated_connection, scope="function")
]
