import pytest
from sqlalchemy import select

from tallyseal.core.errors import ApiError
from tallyseal.core.inputs import Locale
from tallyseal.directory.models import Member
from tallyseal.registration.member_roll import add_voters
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.registration.schemas import MAX_REGISTRANT_COUNT
from tests.access.factories import create_organisation
from tests.delivery.outbox import send_queued_mail
from tests.elections.factories import create_draft
from tests.registration.factories import (
    create_election_api,
    create_member,
    create_registrant,
    create_voter,
    extract_code,
    is_code_valid,
)


def add_members(session, api, *conditions):
    result = add_voters(session, api.actor, api.election.id, select(Member.id).where(*conditions))
    session.commit()
    return result.added_count, result.skipped_count


def test_selected_members_get_working_codes(session, api):
    member = create_member(session, api.actor.organisation)
    create_member(session, api.actor.organisation)

    assert add_members(session, api, Member.id == member.id) == (1, 0)

    [mail] = send_queued_mail(session)
    assert mail.to == member.email
    assert is_code_valid(session, extract_code(mail))


def test_members_of_another_organisation_are_never_added(session, api):
    create_member(session, create_organisation(session))

    assert add_members(session, api) == (0, 0)


def test_voter_takes_the_members_language_or_else_the_organisations(session, api):
    create_member(session, api.actor.organisation, name="A", locale=Locale.FR)
    create_member(session, api.actor.organisation, name="B")

    add_members(session, api)

    locales = session.scalars(select(Registrant.locale).order_by(Registrant.name)).all()
    assert locales == [Locale.FR, Locale.EN]


@pytest.mark.parametrize("path", ["registrants/approve", "registrants/{id}/approve"])
def test_self_registered_voter_is_not_added_again_under_a_new_address(session, api, path):
    member = create_member(session, api.actor.organisation)
    registrant = create_registrant(session, api.election, email=member.email)
    api.post(path.format(id=registrant.id), registrantCount=1).raise_for_status()
    member.email = "moved@example.org"
    session.commit()

    assert add_members(session, api) == (0, 1)


def test_member_whose_address_changed_is_not_added_twice(session, api):
    member = create_member(session, api.actor.organisation)
    add_members(session, api)
    member.email = "moved@example.org"

    assert add_members(session, api) == (0, 1)


def test_member_whose_number_is_on_the_roll_is_skipped(session, api):
    create_member(session, api.actor.organisation, membership_no="AW-1")
    create_voter(session, api.election, membership_key="aw-1")

    assert add_members(session, api) == (0, 1)


@pytest.mark.parametrize(
    ("status", "expected_counts"),
    [
        (RegistrantStatus.PENDING, (1, 0)),
        (RegistrantStatus.REJECTED, (0, 1)),
        (RegistrantStatus.REMOVED, (0, 1)),
    ],
)
def test_existing_registration_is_approved_only_if_pending(session, api, status, expected_counts):
    member = create_member(session, api.actor.organisation)
    create_registrant(session, api.election, email=member.email, status=status)

    assert add_members(session, api) == expected_counts
    assert len(send_queued_mail(session)) == expected_counts[0]


def test_approved_registration_stays_linked_to_its_member(session, api):
    member = create_member(session, api.actor.organisation)
    create_registrant(session, api.election, email=member.email)
    add_members(session, api)
    member.email = "moved@example.org"

    assert add_members(session, api) == (0, 1)


def test_false_number_in_a_pending_registration_excludes_no_member(session, api):
    member = create_member(session, api.actor.organisation, membership_no="AW-1")
    create_member(session, api.actor.organisation, membership_no="AW-2")
    create_registrant(session, api.election, email=member.email, membership_key="aw-2")

    assert add_members(session, api) == (2, 0)


def test_voters_added_to_a_draft_get_their_codes_at_publish(session, client):
    api = create_election_api(session, client, factory=create_draft)
    create_member(session, api.actor.organisation)
    add_members(session, api)
    assert send_queued_mail(session) == []

    api.post("publish", revision=api.election.revision)

    [mail] = send_queued_mail(session)
    assert is_code_valid(session, extract_code(mail))


def test_adding_past_the_limit_is_refused(session, api):
    create_registrant(session, api.election, position=MAX_REGISTRANT_COUNT - 1)
    create_member(session, api.actor.organisation)

    with pytest.raises(ApiError, match="at most 250000"):
        add_members(session, api)
