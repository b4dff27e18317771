from datetime import UTC, datetime

from sqlalchemy import update

from ritma.accounts.models import DeviceModel


def list_devices(account):
    return account.get("/devices").json()["items"]


def get_device_id(account):
    return next(device["id"] for device in list_devices(account) if device["isCurrent"])


def test_current_device_is_listed_first(phone, tablet):
    assert [device["isCurrent"] for device in list_devices(phone)] == [True, False]


def test_other_device_of_the_account_is_listed(phone, tablet):
    assert list_devices(phone)[1]["id"] == get_device_id(tablet)


def test_expired_device_is_not_listed(database, phone, tablet):
    database.execute(
        update(DeviceModel)
        .where(DeviceModel.id == get_device_id(tablet))
        .values(expires_at=datetime(2020, 1, 1, tzinfo=UTC))
    )
    assert len(list_devices(phone)) == 1


def test_revoking_a_device_signs_out_only_that_device(phone, tablet):
    phone.delete(f"/devices/{get_device_id(tablet)}")
    assert (phone.get("/sync").status_code, tablet.get("/sync").status_code) == (200, 401)


def test_device_of_another_account_cannot_be_revoked(phone, visitor):
    assert visitor.delete(f"/devices/{get_device_id(phone)}").status_code == 404
    assert phone.get("/sync").status_code == 200
