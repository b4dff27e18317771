from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from ritma.accounts.deletion import handle_deleted_user_reference
from ritma.admin.back_office import mount_back_office
from ritma.api import create_api
from ritma.core.database import create_api_engine
from ritma.core.errors import register_error_handlers
from ritma.core.logs import RequestLogMiddleware, configure_logging
from ritma.media.images import mount_images
from ritma.services import Services
from ritma.settings import Settings

MAX_REQUEST_BYTES = 256 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    configure_logging(settings.log_level)
    # The engines share one pool. Its default is autocommit, so that reads need not switch modes.
    autocommit_engine = create_api_engine(settings, isolation_level="AUTOCOMMIT")
    engine = autocommit_engine.execution_options(isolation_level="READ COMMITTED")

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = create_api(lifespan=lifespan)
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = async_sessionmaker(engine, expire_on_commit=False)
    app.state.autocommit_engine = autocommit_engine
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    app.add_exception_handler(IntegrityError, handle_deleted_user_reference)
    mount_images(app, settings.media_directory)
    mount_back_office(app, engine, settings)
    if settings.tv_directory.is_dir():
        # Mounted after the API's routes, so that it does not shadow /tv/pair.
        app.mount("/tv", StaticFiles(directory=settings.tv_directory, html=True))
    return app
