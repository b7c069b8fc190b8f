from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tallyseal.elections.schemas import ElectionDraft
from tallyseal.publication.validation import find_draft_problems
from tests.elections.documents import (
    build_draft_document,
    build_field_document,
    build_office_document,
)
from tests.elections.factories import TWO_THIRDS_MOTION

NOW = datetime(2027, 1, 10, tzinfo=UTC)


def find_problem_codes(**overrides):
    draft = ElectionDraft.model_validate(build_draft_document(**overrides))
    return [problem.code for problem in find_draft_problems(uuid4(), draft, NOW)]


def build_motion_document(**overrides):
    return build_office_document([], motion={**TWO_THIRDS_MOTION, **overrides})


def build_full_offices():
    return [build_office_document([f"Name {index}" for index in range(100)]) for _ in range(5)]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({}, id="one office"),
        pytest.param({"offices": [build_motion_document()]}, id="a motion alone"),
        pytest.param({"offices": [build_motion_document(numerator=3)]}, id="unanimity"),
        pytest.param({"offices": [build_office_document(seats=2)]}, id="uncontested"),
        pytest.param({"offices": build_full_offices()}, id="500 options"),
        pytest.param({"localOpensAt": "2026-01-01T09:00"}, id="opening in the past"),
    ],
)
def test_complete_draft_has_no_problem(overrides):
    assert find_problem_codes(**overrides) == []


def test_time_that_the_clocks_skip_is_refused():
    codes = find_problem_codes(timeZone="Europe/Paris", localOpensAt="2027-03-28T02:30")

    assert codes == ["time_does_not_exist"]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"title": "  "}, "title_missing"),
        ({"localOpensAt": None}, "open_time_missing"),
        ({"localClosesAt": None}, "close_time_missing"),
        ({"localClosesAt": "2090-03-01T09:00"}, "close_not_after_open"),
        (
            {"localOpensAt": "2026-01-01T09:00", "localClosesAt": "2026-01-02T09:00"},
            "close_time_passed",
        ),
        ({"offices": []}, "office_missing"),
        ({"offices": [*build_full_offices(), build_office_document(["Ann"])]}, "too_many_options"),
        ({"offices": [build_office_document(title="")]}, "office_title_missing"),
        ({"offices": [build_office_document(seats=3)]}, "office_needs_candidates"),
        ({"offices": [build_office_document(["Ann", ""])]}, "candidate_name_missing"),
        ({"offices": [build_office_document(["Ann Lee", "ANN  LEE"])]}, "candidate_name_repeated"),
        ({"offices": [build_motion_document(text="")]}, "motion_text_missing"),
        ({"offices": [build_motion_document(numerator=0)]}, "motion_rule_invalid"),
        ({"offices": [build_motion_document(numerator=4)]}, "motion_rule_invalid"),
        (
            {"offices": [build_motion_document(numerator=3, comparison="more_than")]},
            "motion_rule_invalid",
        ),
        ({"quorum": {"kind": "count", "value": 0}}, "quorum_invalid"),
        ({"quorum": {"kind": "percentage", "value": 101}}, "quorum_invalid"),
        ({"registrationFields": [build_field_document(label="")]}, "field_label_missing"),
        ({"registrationFields": [build_field_document(pattern="(?=a)")]}, "field_pattern_invalid"),
        (
            {"registrationFields": [build_field_document(type="choice", choices=["A", "A", ""])]},
            "field_choices_invalid",
        ),
    ],
)
def test_each_fault_is_reported_with_its_code(overrides, expected):
    assert find_problem_codes(**overrides) == [expected]
