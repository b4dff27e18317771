"""Builds recipes from the model-written files in `content/nutrition/recipes`.

A file's name starts with its meal slot. A recipe has no separate ingredient list, so the list and
the steps cannot disagree: `{80 g oats, 2 eggs}` in a step adds two rows and reads "oats and eggs",
and `{oats}` refers to an earlier row.

A variation overrides `steps` by number, and `swap` replaces an ingredient with a list of others. A
replacement without a quantity inherits the original's. Later references name the first replacement.
"""

import re
from dataclasses import dataclass, replace
from random import Random

from pydantic import BaseModel

from dev.seed.content import CONTENT_DIRECTORY, read_content_file
from ritma.nutrition.enums import MealSlot, Unit

PLACEHOLDER_PATTERN = re.compile(r"\{(.+?)\}")
MENTION_PATTERN = re.compile(rf"(?P<qty>[\d.]+) (?:(?P<unit>{'|'.join(Unit)}) )?(?P<key>.+)")


class Variation(BaseModel, extra="forbid"):
    title: str
    minutes: int | None = None
    swap: dict[str, list[str]] = {}
    steps: dict[int, str] = {}


class Dish(BaseModel, extra="forbid"):
    title: str
    slot: MealSlot
    image: str
    servings: int
    minutes: int
    steps: list[str]
    variations: list[Variation]


@dataclass(frozen=True)
class Mention:
    key: str
    qty: float | None = None
    unit: Unit = Unit.PIECE


@dataclass(frozen=True)
class SampleRecipe:
    dish: Dish
    title: str
    duration_min: int
    steps: list[str]
    mentions: list[Mention]

    @property
    def ingredients(self) -> list[Mention]:
        return [mention for mention in self.mentions if mention.qty is not None]


def parse_mention(text: str) -> Mention:
    match = MENTION_PATTERN.fullmatch(text)
    if match is None:
        return Mention(text)
    return Mention(match["key"], float(match["qty"]), Unit(match["unit"] or Unit.PIECE))


def apply_swap(original: Mention, swap: dict[str, list[str]]) -> list[Mention]:
    replacements = [parse_mention(text) for text in swap.get(original.key, [original.key])]
    if original.qty is None:
        return [Mention(mention.key) for mention in replacements[:1]]
    return [
        replace(original, key=mention.key) if mention.qty is None else mention
        for mention in replacements
    ]


def join_words(words: list[str]) -> str:
    *leading_words, last_word = words
    return f"{', '.join(leading_words)} and {last_word}" if leading_words else last_word


def build_recipe(dish: Dish, variation: Variation) -> SampleRecipe:
    mentions: list[Mention] = []

    def render_placeholder(match: re.Match[str]) -> str:
        swapped_mentions = [
            mention
            for text in match[1].split(", ")
            for mention in apply_swap(parse_mention(text), variation.swap)
        ]
        mentions.extend(swapped_mentions)
        return join_words([mention.key for mention in swapped_mentions])

    templates = dict(enumerate(dish.steps, start=1)) | variation.steps
    steps = [PLACEHOLDER_PATTERN.sub(render_placeholder, text) for text in templates.values()]
    return SampleRecipe(dish, variation.title, variation.minutes or dish.minutes, steps, mentions)


def read_dishes() -> list[Dish]:
    return [
        Dish(slot=MealSlot(path.stem.split("-")[0]), **fields)
        for path in sorted((CONTENT_DIRECTORY / "nutrition/recipes").glob("*.yaml"))
        for fields in read_content_file(f"nutrition/recipes/{path.name}")
    ]


def build_sample_recipes() -> list[SampleRecipe]:
    """Return the original of every dish in a fixed mixed order, then the variations."""
    dishes = read_dishes()
    Random(1).shuffle(dishes)
    originals = [build_recipe(dish, Variation(title=dish.title)) for dish in dishes]
    variations = [build_recipe(dish, variation) for dish in dishes for variation in dish.variations]
    return originals + variations
