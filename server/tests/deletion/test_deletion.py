from concurrent.futures import ThreadPoolExecutor

import pytest
import typer
from sqlalchemy import Text, cast, func, select
from typer.testing import CliRunner

from tallyseal.access.models import Account, Organisation, Role
from tallyseal.accounts.passwords import hash_password
from tallyseal.cli import cli
from tallyseal.core.models import Base
from tallyseal.elections.models import Election
from tallyseal.photos.models import Photo
from tests.access.factories import build_auth_headers, create_account
from tests.accounts.factories import EMAIL, PASSWORD, create_account_with_password
from tests.board.factories import BoardDriver
from tests.elections.factories import build_office, create_draft
from tests.polls.factories import create_poll
from tests.registration.factories import create_member
from tests.results.factories import cancel_election, create_certified_election, end_voting
from tests.voting.factories import cast_choices, create_open_election
from tests.write_ins.factories import propose_name


@pytest.fixture
def organiser(session):
    return create_account_with_password(session)


def delete_account(client, account, deletes_organisation, password=PASSWORD):
    body = {"password": password, "deletesOrganisation": deletes_organisation}
    return client.post("/account/deletion", json=body, headers=build_auth_headers(account))


def remove_member(client, organiser, member):
    return client.delete(f"/team/{member.id}", headers=build_auth_headers(organiser))


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def dump_database(session):
    return "\n".join(
        row
        for table in Base.metadata.sorted_tables
        for row in session.scalars(select(cast(table.table_valued(), Text)))
    )


def test_deletion_needs_the_password(client, session, organiser):
    assert delete_account(client, organiser, True, "wrong").json()["code"] == "wrong_password"
    assert count_rows(session, Account) == 1


def test_organisation_stays_while_it_has_another_organiser(client, session, organiser):
    headers = build_auth_headers(create_account(session, organiser.organisation))
    client.put(
        "/account", json={"name": "Ann", "locale": "en"}, headers=build_auth_headers(organiser)
    )

    delete_account(client, organiser, False)

    assert client.get("/account", headers=build_auth_headers(organiser)).status_code == 401
    assert client.get("/audit/verify", headers=headers).json()["fault"] is None
    assert client.get("/audit", headers=headers).json()["items"][0]["action"] == "account.deleted"


def test_organisation_is_not_deleted_unless_the_user_confirmed_that(client, session, organiser):
    assert delete_account(client, organiser, False).json()["code"] == "deletion_plan_changed"
    assert count_rows(session, Organisation) == 1


def test_deleting_the_last_organiser_deletes_all_personal_data(client, session, organiser):
    organisation = organiser.organisation
    invitation = {"email": "secret-invitee@example.org", "role": "board"}
    client.post("/team/invitations", json=invitation, headers=build_auth_headers(organiser))
    create_member(session, organisation, name="Secret Member")
    create_poll(session, organisation, question="Secret question")
    create_draft(session, organisation, title="Secret draft")
    election = create_open_election(session, organisation, allow_write_ins=True)
    cast_choices(session, election, name="Secret Voter", email="secret-voter@example.org")
    propose_name(session, election, "Secret Nominee")
    end_voting(session, election)
    assert "secret" in dump_database(session).lower()

    assert delete_account(client, organiser, True).is_success

    remaining_data = dump_database(session).lower()
    assert "secret" not in remaining_data
    assert "@example.org" not in remaining_data


def test_sealed_record_is_unchanged_by_deletion(client, session, organiser):
    election = create_certified_election(session, organiser.organisation)
    url = f"/elections/{election.id}/record/download"
    record = client.get(url).raise_for_status().content

    delete_account(client, organiser, True).raise_for_status()

    assert client.get(url).content == record


def test_only_photos_of_published_candidates_stay(client, session, organiser):
    sealed_hash, unused_hash = "a" * 64, "b" * 64
    for photo_hash in (sealed_hash, unused_hash):
        session.add(Photo(hash=photo_hash, organisation_id=organiser.organisation_id, content=b""))
    session.commit()
    office = build_office()
    office.candidates[0].photo_hash = sealed_hash
    create_certified_election(session, organiser.organisation, offices=[office])

    delete_account(client, organiser, True)

    assert session.scalars(select(Photo.hash)).all() == [sealed_hash]


def test_running_election_blocks_deletion_until_it_is_cancelled(client, session, organiser):
    election = create_open_election(session, organiser.organisation)
    assert delete_account(client, organiser, True).json()["code"] == "elections_unfinished"

    cancel_election(session, election)
    session.commit()

    assert delete_account(client, organiser, True).is_success
    assert count_rows(session, Election) == 1


def test_other_team_members_keep_their_accounts(client, session, organiser):
    headers = build_auth_headers(create_account(session, organiser.organisation, Role.OBSERVER))

    delete_account(client, organiser, True)

    assert client.get("/account", headers=headers).json()["organisation"] is None


def test_removed_member_loses_access_at_once(client, session, organiser):
    member = create_account(session, organiser.organisation)

    remove_member(client, organiser, member)

    assert client.get("/audit", headers=build_auth_headers(member)).status_code == 403


def test_organiser_cannot_remove_themselves(client, organiser):
    assert remove_member(client, organiser, organiser).json()["code"] == "cannot_remove_self"


def test_organisers_who_remove_each_other_leave_one(client, session, organiser):
    other = create_account(session, organiser.organisation)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            remove_member, [client] * 2, [organiser, other], [other, organiser]
        )

    assert sorted(response.status_code for response in responses) == [204, 403]


@pytest.mark.parametrize(("answer", "expected_count"), [("y", 0), ("n", 1)])
def test_operator_deletes_only_after_confirming(session, organiser, answer, expected_count):
    result = CliRunner().invoke(cli, ["delete-account", EMAIL.upper()], input=answer)

    assert "and the organisation 'Riverside Co-op'" in result.output
    assert count_rows(session, Account) == count_rows(session, Organisation) == expected_count


@pytest.fixture
def board(session, client):
    """A published election whose first board member has the password PASSWORD."""
    board = BoardDriver(session, client)
    board.complete_steps()
    board.publish().raise_for_status()
    board.members[0].password_hash = hash_password(PASSWORD)
    session.commit()
    session.expire_all()
    return board


def test_no_election_is_locked_while_the_operator_is_asked(session, board, monkeypatch):
    unlocked_ids = []

    def find_unlocked_elections(*arguments, **options):
        unlocked_ids.extend(session.scalars(select(Election.id).with_for_update(skip_locked=True)))
        session.rollback()

    monkeypatch.setattr(typer, "confirm", find_unlocked_elections)

    CliRunner().invoke(cli, ["delete-account", board.emails[0]])

    assert unlocked_ids == [board.election.id]


def test_holder_of_an_unopened_share_cannot_delete_their_account(client, board):
    assert delete_account(client, board.members[0], False).json()["code"] == "holds_key_share"


def test_holder_of_an_unopened_share_cannot_be_removed(client, board):
    response = remove_member(client, board.organiser, board.members[0])

    assert response.json()["code"] == "holds_key_share"


def test_holders_address_is_deleted_once_the_election_is_cancelled(client, session, board):
    cancel_election(session, board.election)

    assert delete_account(client, board.members[0], False).is_success
    assert board.emails[0] not in dump_database(session)
