"""Text search for list pages and lookup fields."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, true

from ritma.admin.content import Content
from ritma.catalogue.models import ClassModel, CoachModel, ProgramModel
from ritma.nutrition.models import ArticleModel, IngredientModel, MealPlanModel, RecipeModel
from ritma.search.service import normalize_query


def join_terms(*terms: object) -> ColumnElement[str]:
    return func.concat_ws(" ", *terms)


SEARCH_TEXTS: dict[type[Content], SQLColumnExpression[str]] = {
    ArticleModel: join_terms(ArticleModel.title, ArticleModel.topic, ArticleModel.author_role),
    ClassModel: join_terms(
        ClassModel.search_text, ClassModel.duration_min, "min", ClassModel.level, ClassModel.place
    ),
    CoachModel: join_terms(CoachModel.display_name, CoachModel.disciplines),
    IngredientModel: join_terms(IngredientModel.name, IngredientModel.plural_name),
    MealPlanModel: join_terms(
        "Week of", MealPlanModel.week_start, func.to_char(MealPlanModel.week_start, "Month")
    ),
    ProgramModel: join_terms(
        ProgramModel.title, ProgramModel.discipline_id, ProgramModel.level, ProgramModel.place
    ),
    RecipeModel: RecipeModel.search_text,
}


def build_match_condition(text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Require each word of `query` in `text`, ignoring case and accents."""
    folded_text = func.lower(func.unaccent(text), type_=Text)
    words = normalize_query(query).split()
    return and_(true(), *(folded_text.contains(func.unaccent(word, type_=Text)) for word in words))
