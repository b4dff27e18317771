from sqlalchemy import update

from tests.support import Account

# Contains characters that generated codes omit.
WRONG_CODE = "000000"


def start_pairing(client, tv_device_id="tv-1"):
    body = {"tvDeviceId": tv_device_id, "deviceName": "Living room"}
    return client.post("/tv/pair", json=body).raise_for_status().json()


def approve_code(account, code):
    return account.post("/tv/pair/approve", json={"code": code})


def poll_pairing(client, pairing):
    body = {"deviceSecret": pairing["deviceSecret"]}
    return client.post("/tv/pair/poll", json=body).raise_for_status().json()


def pair_tv(account):
    pairing = start_pairing(account.client)
    approve_code(account, pairing["code"]).raise_for_status()
    return Account(account.client, poll_pairing(account.client, pairing))


def age_rows(database, model, elapsed):
    """Move the expiry of every row of `model` as if `elapsed` had passed."""
    database.execute(update(model).values(expires_at=model.expires_at - elapsed))
