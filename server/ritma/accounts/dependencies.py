from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ritma.accounts.models import DeviceKind
from ritma.accounts.sessions import Principal, SessionExpiredError, authenticate_token
from ritma.core.errors import ForbiddenError
from ritma.dependencies import AppSettings, Database, SessionFactory

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_session(
    credentials: Credentials, database: Database, settings: AppSettings
) -> Principal:
    if credentials is None:
        raise SessionExpiredError
    return await authenticate_token(database, settings, credentials.credentials)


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
