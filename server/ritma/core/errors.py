from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from ritma.core.schemas import Schema


class ErrorBody(Schema):
    """`message` is written for the user. The app translates it by `code`."""

    code: str
    message: str


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers

    def create_response(self) -> JSONResponse:
        body = ErrorBody(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class BadRequestError(ApiError):
    status_code = 400


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PreconditionFailedError(ApiError):
    status_code = 412


class InvalidFieldError(ApiError):
    status_code = 422

    def __init__(self, field: str, reason: str) -> None:
        super().__init__("invalid_input", f"{field}: {reason}")


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, code: str, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message, {"Retry-After": str(retry_after_seconds)})


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("unavailable", "Ritma is busy right now. Try again in a moment.")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.create_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        problem = error.errors()[0]
        source, *path = problem["loc"]
        field = (
            source if not path or problem["type"] == "json_invalid" else ".".join(map(str, path))
        )
        return InvalidFieldError(field, problem["msg"]).create_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        body = ErrorBody(code=status.name.lower(), message=status.phrase)
        return JSONResponse(body.model_dump(), status, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, __: Exception) -> JSONResponse:
        return ServiceUnavailableError().create_response()
