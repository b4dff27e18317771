"""Request dependencies. They are coroutines, so FastAPI does not run them in its thread pool."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from ritma.services import Services
from ritma.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_base_url(connection: HTTPConnection) -> str:
    return (await get_services(connection)).resolve_base_url(connection)


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


async def get_session_factory(connection: HTTPConnection) -> async_sessionmaker[AsyncSession]:
    session_factory: async_sessionmaker[AsyncSession] = connection.app.state.session_factory
    return session_factory


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Commit once when the route returns, and roll back when it raises."""
    async with connection.app.state.session_factory.begin() as database:
        yield database


AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
BaseUrl = Annotated[str, Depends(get_base_url)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# The "function" scope commits and releases the connection before the response is sent.
Database = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
# For routes that wait on the network, and so open short transactions instead of using `Database`.
SessionFactory = Annotated[async_sessionmaker[AsyncSession], Depends(get_session_factory)]


async def use_autocommit(database: Database, connection: HTTPConnection) -> None:
    """Save the BEGIN and COMMIT round trips of routes whose statements are independent.

    It must precede every dependency that runs a query.
    """
    database.bind = connection.app.state.autocommit_engine
