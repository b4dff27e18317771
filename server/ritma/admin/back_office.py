from pathlib import Path

from fastapi import FastAPI
from sqladmin import Admin, ModelView
from sqladmin.authentication import login_required
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from wtforms import Form

from ritma.admin.authentication import BASE_PATH, EditorAuthentication, get_csrf_token
from ritma.admin.content import get_item_name
from ritma.admin.fields import format_choice
from ritma.admin.lookups import LookupKind, load_selected_labels
from ritma.admin.overview import load_overview
from ritma.admin.publication import list_allowed_statuses
from ritma.admin.router import MAX_IMAGE_UPLOAD_MB, router
from ritma.admin.security_headers import SecurityHeadersMiddleware
from ritma.admin.transactions import begin_transaction
from ritma.admin.views.articles import ArticleView
from ritma.admin.views.base import format_cell
from ritma.admin.views.classes import ClassView
from ritma.admin.views.coaches import CoachView
from ritma.admin.views.ingredients import IngredientView
from ritma.admin.views.meal_plans import DAY_NAMES, MealPlanView
from ritma.admin.views.programs import ProgramView
from ritma.admin.views.publishable import PublishableView
from ritma.admin.views.recipes import RecipeView
from ritma.core.errors import RateLimitedError, ServiceUnavailableError, register_error_handlers
from ritma.core.publishing import PublicationStatus
from ritma.media.images import build_image_url
from ritma.settings import Settings

PACKAGE_DIRECTORY = Path(__file__).parent
VIEWS_BY_PATH: dict[str, type[ModelView]] = {
    "classes": ClassView,
    "programs": ProgramView,
    "coaches": CoachView,
    "recipes": RecipeView,
    "ingredients": IngredientView,
    "meal-plans": MealPlanView,
    "articles": ArticleView,
}


class BackOffice(Admin):
    authentication_backend: EditorAuthentication

    @login_required
    async def index(self, request: Request) -> Response:
        views = [view for view in self.views if isinstance(view, PublishableView)]
        async with begin_transaction(request) as database:
            overview = await load_overview(database, views)
        return await self.templates.TemplateResponse(request, "overview.html", overview)

    async def login(self, request: Request) -> Response:
        """Like SQLAdmin's login, but it reports throttling and keeps the typed address."""
        error, status_code = None, 200
        if request.method == "POST":
            try:
                if await self.authentication_backend.login(request):
                    return RedirectResponse(request.url_for("admin:index"), status_code=303)
                error, status_code = "That email and password don’t match.", 400
            except RateLimitedError as rate_limit:
                error, status_code = rate_limit.message, rate_limit.status_code
        context = {"error": error, "email": (await request.form()).get("email", "")}
        return await self.templates.TemplateResponse(request, "login.html", context, status_code)

    async def handle_database_outage(self, request: Request, _: Exception) -> Response:
        context = {"message": ServiceUnavailableError().message}
        return await self.templates.TemplateResponse(request, "sqladmin/error.html", context, 503)


async def load_lookup_labels(request: Request, form: Form) -> dict[tuple[LookupKind, int], str]:
    async with begin_transaction(request) as database:
        return await load_selected_labels(database, form)


def build_template_globals(settings: Settings) -> dict[str, object]:
    return {
        "build_image_url": build_image_url,
        "format_cell": format_cell,
        "format_choice": format_choice,
        "get_csrf_token": get_csrf_token,
        "get_item_name": get_item_name,
        "list_allowed_statuses": list_allowed_statuses,
        "load_lookup_labels": load_lookup_labels,
        "day_names": DAY_NAMES,
        "max_image_upload_mb": MAX_IMAGE_UPLOAD_MB,
        "max_video_upload_mb": settings.max_video_upload_mb,
        "statuses": list(PublicationStatus),
    }


def mount_json_api(app: FastAPI, settings: Settings, authentication: EditorAuthentication) -> None:
    json_api = FastAPI(openapi_url=None, middleware=authentication.middlewares)
    # Only these routes accept large bodies, and they authenticate the editor before reading one.
    json_api.add_middleware(
        RequestBodyLimitMiddleware, max_body_size=settings.max_video_upload_mb * 1_000_000
    )
    json_api.add_middleware(SecurityHeadersMiddleware)
    json_api.include_router(router)
    json_api.state = app.state
    register_error_handlers(json_api)
    app.mount(f"{BASE_PATH}/api", json_api)


def mount_back_office(app: FastAPI, engine: AsyncEngine, settings: Settings) -> None:
    authentication = EditorAuthentication(settings)
    # Mounted first, so that the pages' prefix does not shadow it.
    mount_json_api(app, settings, authentication)
    back_office = BackOffice(
        app,
        engine,
        base_url=BASE_PATH,
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_files_kwargs={"directory": PACKAGE_DIRECTORY / "static"},
        middlewares=[Middleware(SecurityHeadersMiddleware)],
        authentication_backend=authentication,
    )
    back_office.admin.state = app.state
    back_office.admin.add_route("/logout", back_office.logout, methods=["POST"])
    for error_type in (OperationalError, PoolTimeoutError):
        back_office.admin.add_exception_handler(error_type, back_office.handle_database_outage)
    back_office.templates.env.globals.update(build_template_globals(settings))
    for path, view in VIEWS_BY_PATH.items():
        view.identity = path
        back_office.add_view(view)
