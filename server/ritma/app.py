from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from ritma.api import create_api
from ritma.core.database import create_api_engine
from ritma.core.errors import register_error_handlers
from ritma.media.images import mount_images
from ritma.services import Services
from ritma.settings import Settings

MAX_REQUEST_BYTES = 256 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_api_engine(settings)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = create_api(lifespan=lifespan)
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = async_sessionmaker(engine, expire_on_commit=False)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)
    register_error_handlers(app)
    mount_images(app, settings.media_directory)
    return app
