import pytest


def test_update_keeps_the_fields_that_it_omits(visitor):
    visitor.patch("/profile", json={"displayName": "Hannah"})
    assert visitor.patch("/profile", json={"waterGoalMl": 2500}).json()["displayName"] == "Hannah"


def test_display_name_is_trimmed(visitor):
    response = visitor.patch("/profile", json={"displayName": " Lucía\x00 "})
    assert response.json()["displayName"] == "Lucía"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("waterGoalMl", 499),
        ("waterGoalMl", 5001),
        ("trainingDays", []),
        ("trainingDays", [7]),
        ("disciplines", []),
        ("preferredTime", "24:00"),
        ("displayName", "x" * 61),
        ("householdSize", 0),
    ],
)
def test_out_of_range_value_is_refused_by_field_name(visitor, field, value):
    response = visitor.patch("/profile", json={field: value})
    assert response.status_code == 422
    assert response.json()["message"].startswith(field)
