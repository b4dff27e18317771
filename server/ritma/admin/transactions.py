"""Database access for SQLAdmin's views, which cannot use FastAPI's dependencies."""

from contextlib import AbstractAsyncContextManager

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import Request


def begin_transaction(request: Request) -> AbstractAsyncContextManager[AsyncSession]:
    session_factory: async_sessionmaker[AsyncSession] = request.app.state.session_factory
    return session_factory.begin()
