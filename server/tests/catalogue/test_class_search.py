from datetime import UTC, datetime, timedelta

import pytest

FILTER_CASES = [
    ({"discipline": ["yoga", "hiit"]}, {"Core Flow", "Tabata"}),
    ({"intensity": 1}, {"Core Flow"}),
    ({"durationBand": ["15-20", "46-60"]}, {"Core Flow", "Tabata", "Deadlifts"}),
    ({"minDuration": 21, "maxDuration": 30}, {"Coastal Ride"}),
    ({"equipment": "none"}, {"Tabata"}),
    ({"equipment": ["none", "bike"]}, {"Tabata", "Coastal Ride"}),
    ({"equipment": "mat", "durationBand": "15-20"}, {"Core Flow"}),
    ({"level": "advanced"}, {"Deadlifts"}),
    ({"place": "gym"}, {"Deadlifts"}),
    ({"place": "gym", "intensity": 1}, set()),
    ({"equipment": "mat", "q": "core"}, {"Core Flow"}),
    ({"publishedAfter": "2026-06-01T00:00:00Z"}, set()),
]


def list_titles(account, **parameters):
    items = account.get("/classes", params=parameters).raise_for_status().json()["items"]
    return {item["title"] for item in items}


@pytest.fixture
def catalogue(content):
    coach = content.create_coach(display_name="Sofía Navarro")
    content.create_class(title="Core Flow", duration_min=20, equipment=["mat"], intensity=1)
    content.create_class(title="Tabata", discipline_id="hiit", duration_min=15, coach_id=coach.id)
    content.create_class(title="Coastal Ride", discipline_id="cycling", equipment=["bike"])
    content.create_class(
        title="Deadlifts",
        discipline_id="strength",
        duration_min=50,
        equipment=["barbell", "mat"],
        level="advanced",
        place="gym",
    )


@pytest.mark.parametrize(("parameters", "expected"), FILTER_CASES)
def test_filters_select_matching_classes(visitor, catalogue, parameters, expected):
    assert list_titles(visitor, **parameters) == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("  CORE ", {"Core Flow"}),
        ("sofia", {"Tabata"}),
        ("Sofi\u0301a", {"Tabata"}),
        ("yoag", {"Core Flow"}),
        ("amara cycl", {"Coastal Ride"}),
        ("fuerza", {"Deadlifts"}),
        ("tabata%'; --\x00", {"Tabata"}),
        ("sofai tabtaa", {"Tabata"}),
        ("swimming", set()),
        ("core swimming", set()),
    ],
)
def test_search_tolerates_case_accents_punctuation_and_typos(visitor, catalogue, query, expected):
    assert list_titles(visitor, q=query) == expected


def test_search_follows_a_renamed_coach(visitor, content):
    content.create_class()
    content.default_coach.display_name = "Grace Adeyemi"
    content.save_row(content.default_coach)
    assert list_titles(visitor, q="adeyemi") == {"Morning Flow"}


def test_search_finds_a_word_after_punctuation(visitor, content):
    content.create_class(title="After-Work Reset: 100%")
    assert list_titles(visitor, q="wokr 100") == {"After-Work Reset: 100%"}


def test_search_omits_a_draft_that_has_the_word(visitor, content):
    content.create_class(title="Secret Launch", status="draft")
    assert list_titles(visitor, q="launch") == set()


def test_same_filter_applies_each_requests_own_values(visitor, catalogue):
    titles = [list_titles(visitor, discipline=discipline) for discipline in ("yoga", "hiit")]
    assert titles == [{"Core Flow"}, {"Tabata"}]


@pytest.mark.parametrize(("parameters", "expected"), FILTER_CASES)
def test_count_uses_the_same_filters(visitor, catalogue, parameters, expected):
    assert visitor.get("/classes/count", params=parameters).json() == {"count": len(expected)}


def test_pages_list_each_class_once(visitor, content):
    expected_ids = [row.id for row in reversed(content.create_classes(4))]
    first = visitor.get("/classes?limit=2").json()
    second = visitor.get("/classes", params={"limit": 2, "cursor": first["nextCursor"]}).json()
    assert [item["id"] for item in first["items"] + second["items"]] == expected_ids
    assert second["nextCursor"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "draft"},
        {"status": "retired"},
        {"status": "scheduled", "published_at": datetime.now(UTC) + timedelta(days=1)},
    ],
)
def test_list_omits_unpublished_classes(visitor, content, fields):
    content.create_class(**fields)
    assert list_titles(visitor) == set()


@pytest.mark.parametrize(
    "query",
    ["cursor=é", "cursor=e30=", "intensity=4", "discipline=polo", "limit=0", "coachId=9999999999"],
)
def test_malformed_query_is_refused(visitor, query):
    assert visitor.get(f"/classes?{query}").status_code == 422
