from enum import StrEnum


class Aisle(StrEnum):
    PRODUCE = "produce"
    FISH_AND_MEAT = "fishAndMeat"
    DAIRY_AND_EGGS = "dairyAndEggs"
    CHILLED = "chilled"
    BAKERY = "bakery"
    GRAINS = "grains"
    TINS_AND_JARS = "tinsAndJars"
    NUTS_AND_SEEDS = "nutsAndSeeds"
    CUPBOARD = "cupboard"
    SPICES = "spices"
    FROZEN = "frozen"
    OTHER = "other"


class Unit(StrEnum):
    GRAM = "g"
    KILOGRAM = "kg"
    MILLILITRE = "ml"
    LITRE = "l"
    TEASPOON = "tsp"
    TABLESPOON = "tbsp"
    CUP = "cup"
    PIECE = "piece"


class DietTag(StrEnum):
    HIGH_PROTEIN = "highProtein"
    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    GLUTEN_FREE = "glutenFree"
    DAIRY_FREE = "dairyFree"


class MealSlot(StrEnum):
    """Members are in the order in which a day's meals are eaten."""

    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    SNACK = "snack"
    DINNER = "dinner"
