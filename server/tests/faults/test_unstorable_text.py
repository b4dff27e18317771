"""JSON can express characters that PostgreSQL cannot store, and Schemathesis omits some."""

import json

import pytest

from tests.factories import build_shopping_item, build_shopping_write
from tests.tv.support import approve_code

pytestmark = pytest.mark.parametrize(
    "text", ["Tea \x00", "Tea \ud83c"], ids=["NUL", "lone surrogate"]
)


def send_escaped_json(account, method, path, body):
    """Send `body` with ASCII escapes, because UTF-8 cannot encode a lone surrogate."""
    headers = {"Content-Type": "application/json"}
    return account.send_request(method, path, headers, content=json.dumps(body)).raise_for_status()


def test_character_is_removed_from_a_shopping_item(visitor, text):
    body = build_shopping_write(items=[build_shopping_item("tea", name=text)])
    send_escaped_json(visitor, "POST", "/shopping-items", body)
    assert [item["name"] for item in visitor.get_snapshot()["shoppingItems"]] == ["Tea"]


def test_character_is_removed_from_a_mood_note(visitor, text):
    body = {"score": 3, "note": text, "updatedAt": "2026-01-11T08:00:00Z"}
    assert send_escaped_json(visitor, "PUT", "/mood/2026-01-11", body).json()["note"] == "Tea"


def test_character_is_removed_from_a_display_name(visitor, text):
    response = send_escaped_json(visitor, "PATCH", "/profile", {"displayName": text})
    assert response.json()["displayName"] == "Tea"


def test_character_is_removed_from_a_device_name(visitor, text):
    body = {"tvDeviceId": "tv-1", "deviceName": text}
    pairing = send_escaped_json(visitor, "POST", "/tv/pair", body).json()
    assert approve_code(visitor, pairing["code"]).json() == {"deviceName": "Tea"}
