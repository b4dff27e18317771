from typing import Literal

from pydantic import BaseModel

from dev.seed.content import read_content_file
from ritma.nutrition.enums import Aisle
from ritma.nutrition.models import IngredientModel


class IngredientEntry(BaseModel, extra="forbid"):
    name: str | None = None
    plural: str | None = None
    nutrients: tuple[float, float, float, float]
    piece: float | None = None
    ml: float | None = None
    contains: set[Literal["meat", "fish", "rennet", "dairy", "egg", "honey", "gluten"]] = set()


def build_ingredient(key: str, aisle: Aisle, entry: IngredientEntry) -> IngredientModel:
    kcal, protein_g, carbs_g, fat_g = entry.nutrients
    return IngredientModel(
        name=entry.name or key[0].upper() + key[1:],
        plural_name=entry.plural,
        aisle=aisle,
        kcal=kcal,
        protein_g=protein_g,
        carbs_g=carbs_g,
        fat_g=fat_g,
        grams_per_piece=entry.piece,
        grams_per_ml=entry.ml,
        is_vegetarian=entry.contains.isdisjoint({"meat", "fish", "rennet"}),
        is_vegan=entry.contains <= {"gluten"},
        is_gluten_free="gluten" not in entry.contains,
        is_dairy_free="dairy" not in entry.contains,
    )


def build_ingredients() -> dict[str, IngredientModel]:
    """Return unsaved ingredients by the key that recipe steps use."""
    return {
        key: build_ingredient(key, Aisle(aisle), IngredientEntry(**fields))
        for aisle, entries in read_content_file("nutrition/ingredients.yaml").items()
        for key, fields in entries.items()
    }
