import pytest
from sqlalchemy import select

from tallyseal.elections.tasks import delete_unused_photos
from tallyseal.photos.models import Photo
from tests.elections.factories import build_office, create_draft, get_time_from_now

PHOTO_HASH = "a" * 64


def create_photo(session, unused_since=None):
    session.add(Photo(hash=PHOTO_HASH, content=b"", unused_since=unused_since))
    session.commit()


def test_unused_photo_is_marked_and_kept_at_first(session):
    create_photo(session)

    delete_unused_photos()

    assert session.execute(select(Photo.unused_since)).scalar_one() is not None


@pytest.mark.parametrize(("unused_days", "expected"), [(29, [PHOTO_HASH]), (31, [])])
def test_unused_photo_is_deleted_after_30_days(session, unused_days, expected):
    create_photo(session, get_time_from_now(days=-unused_days))

    delete_unused_photos()

    assert session.scalars(select(Photo.hash)).all() == expected


def test_photo_that_a_candidate_has_again_is_kept_and_unmarked(session):
    create_photo(session, get_time_from_now(days=-31))
    office = build_office()
    office.candidates[0].photo_hash = PHOTO_HASH
    create_draft(session, offices=[office])

    delete_unused_photos()

    assert session.scalars(select(Photo.unused_since)).all() == [None]
