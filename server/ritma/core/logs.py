"""Logging without URLs, client addresses or exception messages, which can all hold user data."""

import logging
import re
import time
import traceback
from contextvars import ContextVar
from types import TracebackType
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.routing import Route
from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"
REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")

request_logger = logging.getLogger("ritma.requests")
current_request_id = ContextVar("request_id", default="-")


class RedactingFormatter(logging.Formatter):
    """Adds the request id, and prints an exception's type and stack but not its message."""

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        # SQLAdmin passes the exception itself as the message.
        if isinstance(record.msg, BaseException):
            record.msg = type(record.msg).__qualname__
        if record.exc_info:
            # Another formatter can have cached the full text.
            record.exc_text = None
            # Celery repeats a failed task's exception in its `exc` argument.
            if isinstance(record.args, dict):
                record.args = record.args | {"exc": "[redacted]"}
        return super().format(record)

    def formatException(  # noqa: N802 (overrides logging.Formatter)
        self, ei: tuple[type[BaseException] | None, BaseException | None, TracebackType | None]
    ) -> str:
        sections = []
        error = ei[1]
        while error is not None:
            stack = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{stack}")
            error = error.__cause__
        return "Caused by ".join(sections).rstrip()


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    for name in ("ritma", "celery"):
        logging.getLogger(name).setLevel(level)
    # Below WARNING, uvicorn logs the URL and client address of each request and WebSocket.
    for name in ("uvicorn", "uvicorn.access", "uvicorn.error"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.setLevel(logging.WARNING)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True


def get_route_template(scope: Scope) -> str:
    """Return the matched route without its parameter values, such as `/classes/{id}`."""
    route = scope.get("route")
    route_path = route.path if isinstance(route, Route) else "/*"
    return f"{scope.get('root_path', '')}{route_path}"


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        forwarded_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
        request_id = forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else uuid4().hex
        # Not reset afterwards, so that uvicorn's record of an unhandled exception has the id.
        current_request_id.set(request_id)
        status_code = 500
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            duration_ms = (time.perf_counter() - start_time) * 1000
            route = get_route_template(scope)
            request_logger.info("%s %s %d %.0fms", scope["method"], route, status_code, duration_ms)
