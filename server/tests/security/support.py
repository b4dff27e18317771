from uuid import uuid4

from ritma.models import metadata
from tests.factories import (
    build_shopping_item,
    build_shopping_write,
    build_workout_log,
    request_plan,
)
from tests.tv.support import WRONG_CODE, approve_code, start_pairing

DATE = "2027-01-11"
WORKOUT_LOG_ID = str(uuid4())
SHOPPING_ITEM = build_shopping_item("item-1", mealPlanId=1, weekStart=DATE)


def send_shopping_write(account, method, path="", **fields):
    body = build_shopping_write(**fields)
    return account.send_request(method, f"/shopping-items{path}", json=body)


def populate_account(account, *, class_id, value=1):
    """Write to every table of member data. All accounts use the same keys, with their `value`."""
    client = account.client
    email = account.get_snapshot()["profile"]["email"]
    timestamp = {"updatedAt": f"{DATE}T10:00:0{value}Z"}
    workout_log = build_workout_log(class_id, id=WORKOUT_LOG_ID, secondsWatched=value)
    account.set_entitlement("active")
    responses = [
        request_plan(account),
        account.post("/workout-logs", json=workout_log),
        account.put(f"/favourites/{class_id}"),
        account.put(f"/playback-positions/{class_id}", json={"positionSeconds": value} | timestamp),
        account.put(f"/hydration/{DATE}", json={"amountMl": value} | timestamp),
        account.put(f"/mood/{DATE}", json={"score": value} | timestamp),
        send_shopping_write(account, "POST", items=[SHOPPING_ITEM | {"name": f"Milk {value}"}]),
        client.post("/auth/google", json={"idToken": f"fake:{email}"}),
        client.post("/auth/email-link", json={"email": email}),
        approve_code(account, start_pairing(client)["code"]),
    ]
    for response in responses:
        response.raise_for_status()
    approve_code(account, WRONG_CODE)


def find_user_tables():
    """Return `users` and every table that refers to it, directly or through another table."""
    user_tables = [metadata.tables["users"]]
    for table in metadata.sorted_tables:
        has_reference = any(key.column.table in user_tables for key in table.foreign_keys)
        if has_reference or "user_id" in table.columns:
            user_tables.append(table)
    return user_tables


def dump_tables(database, tables):
    """Return the text of each row, by table name."""
    return {table.name: set(map(repr, database.execute(table.select()))) for table in tables}
