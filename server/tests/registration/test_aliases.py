"""One person gets one credential, however their address changes in the directory or on the roll."""

import pytest

from tallyseal.registration.models import RegistrantAlias, RegistrantStatus
from tests.access.factories import create_account
from tests.delivery.factories import create_credential_notice
from tests.directory.factories import DirectoryApi
from tests.elections.factories import create_election, get_time_from_now
from tests.registration.factories import ElectionApi, create_registrant, create_voter

OLD_EMAIL = "old@example.org"
NEW_EMAIL = "new@example.org"


@pytest.fixture
def directory(session, client, api):
    return DirectoryApi(client, session, api.actor.account)


def import_member(directory, email, number=""):
    directory.import_file(f"Name,Email,Membership number\nAnn Lee,{email},{number}")


def request_member(directory, method, **arguments):
    [member] = directory.request("GET", "/members").json()["items"]
    directory.request(method, f"/members/{member['id']}", **arguments).raise_for_status()


def edit_address(directory, email):
    request_member(directory, "PUT", json={"name": "Ann Lee", "email": email})


def correct_address(api, notice, email):
    api.post(f"notices/{notice.id}/resend", email=email).raise_for_status()


def add_everyone(api):
    count = api.get("directory-member-counts").json()["addableCount"]
    return api.post("voters", selection={"kind": "all"}, expectedCount=count).json()["addedCount"]


def approve_all(api):
    return api.post("registrants/approve", registrantCount=100).json()["count"]


def test_voter_approved_before_the_import_is_not_added_after_an_edit(session, api, directory):
    create_voter(session, api.election, email=OLD_EMAIL)
    import_member(directory, OLD_EMAIL)

    edit_address(directory, NEW_EMAIL)

    assert add_everyone(api) == 0


def test_voter_approved_before_the_import_is_not_added_after_another(session, api, directory):
    create_voter(session, api.election, email=OLD_EMAIL)
    import_member(directory, OLD_EMAIL, "7")

    import_member(directory, NEW_EMAIL, "7")

    assert add_everyone(api) == 0


def test_voter_is_not_added_after_repeated_edits(session, api, directory):
    create_voter(session, api.election, email=OLD_EMAIL)
    import_member(directory, OLD_EMAIL)

    for email in (NEW_EMAIL, OLD_EMAIL, NEW_EMAIL, "third@example.org"):
        edit_address(directory, email)

    assert add_everyone(api) == 0


def test_corrected_voter_is_not_added_at_the_old_address(session, api, directory):
    notice = create_credential_notice(session, api.election, email=OLD_EMAIL)
    correct_address(api, notice, NEW_EMAIL)

    import_member(directory, OLD_EMAIL)

    assert add_everyone(api) == 0


def test_corrected_voter_is_not_added_at_a_third_address(session, api, directory):
    notice = create_credential_notice(session, api.election, email=OLD_EMAIL)
    import_member(directory, OLD_EMAIL)
    correct_address(api, notice, NEW_EMAIL)

    edit_address(directory, "third@example.org")

    assert add_everyone(api) == 0


def test_edited_member_is_not_added_after_deletion_and_import(api, directory):
    import_member(directory, OLD_EMAIL)
    add_everyone(api)
    edit_address(directory, NEW_EMAIL)
    request_member(directory, "DELETE")

    import_member(directory, NEW_EMAIL)

    assert add_everyone(api) == 0


def test_deleted_member_is_recognised_by_number_at_a_new_address(session, api, directory):
    create_voter(session, api.election, email=OLD_EMAIL)
    import_member(directory, OLD_EMAIL, "AW-7")
    request_member(directory, "DELETE")

    import_member(directory, NEW_EMAIL, "AW-7")

    assert add_everyone(api) == 0


def test_edited_member_who_is_no_voter_is_added(session, api, directory):
    create_voter(session, api.election)
    import_member(directory, OLD_EMAIL)

    edit_address(directory, NEW_EMAIL)

    assert add_everyone(api) == 1


def test_alias_does_not_exclude_the_member_from_another_election(session, client, api, directory):
    create_voter(session, api.election, email=OLD_EMAIL)
    import_member(directory, OLD_EMAIL)
    edit_address(directory, NEW_EMAIL)

    election = create_election(session, api.actor.organisation)

    assert add_everyone(ElectionApi(client, api.actor, election)) == 1


def test_directory_of_another_organisation_adds_no_alias(session, client, api):
    create_voter(session, api.election, email=OLD_EMAIL)
    other_directory = DirectoryApi(client, session, create_account(session))
    import_member(other_directory, OLD_EMAIL)

    edit_address(other_directory, NEW_EMAIL)

    assert session.query(RegistrantAlias).count() == 0


def test_closed_election_gets_no_alias(session, api, directory):
    api.election.closes_at = get_time_from_now(seconds=-1)
    create_voter(session, api.election, email=OLD_EMAIL)
    import_member(directory, OLD_EMAIL)

    edit_address(directory, NEW_EMAIL)

    assert session.query(RegistrantAlias).count() == 0


def test_approve_all_skips_a_voter_who_registers_at_a_new_address(session, api, directory):
    import_member(directory, OLD_EMAIL)
    add_everyone(api)
    edit_address(directory, NEW_EMAIL)

    create_registrant(session, api.election, email=NEW_EMAIL)

    assert approve_all(api) == 0


def test_approve_all_skips_the_old_registration_of_an_added_member(session, api, directory):
    import_member(directory, OLD_EMAIL)
    create_registrant(session, api.election, email=OLD_EMAIL)
    edit_address(directory, NEW_EMAIL)

    assert (add_everyone(api), approve_all(api)) == (1, 0)


@pytest.mark.parametrize(
    ("status", "expected_count"), [(RegistrantStatus.PENDING, 0), (RegistrantStatus.REJECTED, 1)]
)
def test_approve_all_skips_two_registrations_until_one_is_rejected(
    session, api, directory, status, expected_count
):
    import_member(directory, OLD_EMAIL)
    create_registrant(session, api.election, email=OLD_EMAIL, status=status)
    edit_address(directory, NEW_EMAIL)
    create_registrant(session, api.election, email=NEW_EMAIL)

    assert approve_all(api) == expected_count


def test_person_who_took_over_a_voters_old_address_can_be_approved_singly(session, api):
    notice = create_credential_notice(session, api.election, email=OLD_EMAIL)
    correct_address(api, notice, NEW_EMAIL)
    registrant = create_registrant(session, api.election, email=OLD_EMAIL)

    assert api.post(f"registrants/{registrant.id}/approve").status_code == 204
