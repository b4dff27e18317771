import pytest
from hypothesis import given
from hypothesis import strategies as st

from ritma.admin.parsing import (
    format_number,
    normalize_line,
    parse_chapters,
    parse_lines,
    parse_number,
)


@pytest.mark.parametrize("text", ["1.5", "1,5", " 1.50 ", "1 1/2", "1½", "1 ½", "3/2"])
def test_decimals_and_fractions_are_parsed(text):
    assert parse_number(text) == 1.5


@pytest.mark.parametrize("text", ["1,500", "1.500"])
def test_ambiguous_number_names_both_readings(text):
    with pytest.raises(ValueError, match=r"1500 or 1\.5"):
        parse_number(text)


@pytest.mark.parametrize("text", ["two", "200 g", "1/0", "nan", "-1", "1e3"])
def test_other_text_is_not_a_number(text):
    with pytest.raises(ValueError, match="only a number"):
        parse_number(text)


@given(st.fractions(min_value=0, max_value=10_000, max_denominator=1000).map(float))
def test_formatted_number_round_trips(value):
    assert parse_number(format_number(value)) == pytest.approx(value, abs=0.0001)


def test_a_third_is_shown_as_a_fraction():
    assert format_number(1 / 3) == "1/3"


@pytest.mark.parametrize(
    "line", ["5:30 Flow", "05:30 – Flow", "0:05:30\tFlow", "[5:30] Flow", "2. 5:30\u00a0Flow "]
)
def test_common_chapter_formats_are_parsed(line):
    assert parse_chapters(line) == [{"title": "Flow", "start_seconds": 330}]


def test_chapters_are_sorted_by_start_time():
    chapters = parse_chapters("9:00 End\n\n0:00 Start")
    assert [chapter["title"] for chapter in chapters] == ["Start", "End"]


@pytest.mark.parametrize("line", ["Flow", "5:30", "5:75 Flow", "5.30 Flow", "0:05:30"])
def test_error_quotes_a_malformed_chapter(line):
    with pytest.raises(ValueError, match=f"“{line}”"):
        parse_chapters(line)


def test_chapters_cannot_share_a_start_time():
    with pytest.raises(ValueError, match="Two chapters start at 1:00"):
        parse_chapters("1:00 One\n01:00 Two")


def test_list_markers_are_removed_from_steps():
    assert parse_lines("1. Rinse.\n\n• Drain.\n1.5 l of water.") == [
        "Rinse.",
        "Drain.",
        "1.5 l of water.",
    ]


def test_pasted_title_is_normalized():
    assert normalize_line("\ufeff Ine\u0301s\u00a0 Molina\u200b\x00") == "Inés Molina"
