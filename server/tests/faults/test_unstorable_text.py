"""JSON can express characters that PostgreSQL cannot store, and Schemathesis omits some."""

import json
from uuid import uuid4

import pytest


@pytest.mark.parametrize("name", ["Tea \x00", "Tea \ud83c"], ids=["NUL", "half an emoji"])
def test_unstorable_character_is_removed(visitor, name):
    null_fields = ["mealPlanId", "weekStart", "ingredientId", "pluralName", "qty", "unit"]
    item = dict.fromkeys(null_fields) | {"id": "a", "recipeIds": [], "name": name, "aisle": "other"}
    body = json.dumps({"operationId": str(uuid4()), "items": [item]})
    visitor.post("/shopping-items", content=body, headers={"Content-Type": "application/json"})
    assert [item["name"] for item in visitor.get_snapshot()["shoppingItems"]] == ["Tea"]
