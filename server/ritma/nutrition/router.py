from typing import Annotated

from fastapi import APIRouter, Depends, Query

from ritma.accounts.dependencies import require_session
from ritma.billing.dependencies import CurrentEntitlement, require_entitlement
from ritma.core.pagination import PageQuery
from ritma.core.schemas import ContentId
from ritma.dependencies import BaseUrl, Database, use_autocommit
from ritma.nutrition.articles import load_article, load_article_page
from ritma.nutrition.meal_plans import load_meal_plan, load_meal_plan_page
from ritma.nutrition.recipes import load_recipe, search_recipes
from ritma.nutrition.schemas import (
    Article,
    ArticlePage,
    MealPlan,
    MealPlanPage,
    Recipe,
    RecipePage,
    RecipePageQuery,
    RecipePreview,
)

router = APIRouter(
    tags=["nutrition"], dependencies=[Depends(use_autocommit), Depends(require_session)]
)


@router.get("/recipes")
async def list_recipes(
    query: Annotated[RecipePageQuery, Query()],
    entitlement: CurrentEntitlement,
    database: Database,
    base_url: BaseUrl,
) -> RecipePage:
    """Search titles, ingredients and diet tags. Without an entitlement, items are previews."""
    return await search_recipes(
        database, base_url=base_url, query=query, is_entitled=entitlement.grants_access
    )


@router.get("/recipes/{id}")
async def get_recipe(
    id: ContentId, entitlement: CurrentEntitlement, database: Database, base_url: BaseUrl
) -> Recipe | RecipePreview:
    """Return the full recipe, or its preview without an entitlement."""
    return await load_recipe(
        database, base_url=base_url, recipe_id=id, is_entitled=entitlement.grants_access
    )


@router.get("/meal-plans", dependencies=[Depends(require_entitlement)])
async def list_meal_plans(query: Annotated[PageQuery, Query()], database: Database) -> MealPlanPage:
    """Return the weeks that have a menu, latest first."""
    return await load_meal_plan_page(database, query)


@router.get("/meal-plans/{id}", dependencies=[Depends(require_entitlement)])
async def get_meal_plan(id: ContentId, database: Database, base_url: BaseUrl) -> MealPlan:
    return await load_meal_plan(database, base_url=base_url, meal_plan_id=id)


@router.get("/articles")
async def list_articles(
    query: Annotated[PageQuery, Query()], database: Database, base_url: BaseUrl
) -> ArticlePage:
    return await load_article_page(database, base_url=base_url, query=query)


@router.get("/articles/{id}")
async def get_article(id: ContentId, database: Database, base_url: BaseUrl) -> Article:
    return await load_article(database, base_url=base_url, article_id=id)
