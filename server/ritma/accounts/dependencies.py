from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ritma.accounts.sessions import Principal, SessionExpiredError, authenticate_token
from ritma.dependencies import AppSettings, Database

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_session(
    credentials: Credentials, database: Database, settings: AppSettings
) -> Principal:
    if credentials is None:
        raise SessionExpiredError
    return await authenticate_token(database, settings, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(require_session)]
