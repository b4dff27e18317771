"""The HTTP API's routes. `python -m ritma.api` prints their OpenAPI document."""

import json

from fastapi import FastAPI
from starlette.types import Lifespan

from ritma.accounts import (
    deletion_router,
    devices_router,
    link_pages,
    profile_router,
    sign_in_router,
)
from ritma.activity import router as activity
from ritma.billing import router as billing
from ritma.catalogue import router as catalogue
from ritma.catalogue import search_router
from ritma.core.errors import ErrorBody
from ritma.health import router as health
from ritma.history import router as history
from ritma.identity import router as identity
from ritma.media import router as media
from ritma.nutrition import router as nutrition
from ritma.plans import router as plans
from ritma.shopping import router as shopping
from ritma.sync import router as sync
from ritma.tv import router as tv
from ritma.wellbeing import router as wellbeing

ROUTERS = [
    # Precedes the catalogue, whose /classes/{id} also matches /classes/count.
    search_router.router,
    catalogue.router,
    sync.router,
    plans.router,
    activity.router,
    wellbeing.router,
    history.router,
    nutrition.router,
    shopping.router,
    media.router,
    sign_in_router.router,
    profile_router.router,
    identity.router,
    devices_router.router,
    deletion_router.router,
    link_pages.router,
    tv.router,
    billing.router,
    health.router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Ritma API",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        # Ritma exports no telemetry, and FastAPI would look for a provider on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
    )
    for router in ROUTERS:
        api.include_router(router)
    return api


if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
