from datetime import UTC, datetime, timedelta

NOW = datetime.now(UTC).replace(microsecond=0)


def format_day(day_offset):
    return (NOW + timedelta(days=day_offset)).strftime("%Y-%m-%dT%H:%M:%SZ")


def submit_receipt(account, receipt, store="apple"):
    return account.post("/billing/purchases", json={"store": store, "receipt": receipt})


def get_entitlement(account):
    return account.get("/entitlement").raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]
