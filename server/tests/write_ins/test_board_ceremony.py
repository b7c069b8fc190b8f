from tests.access.factories import build_auth_headers
from tests.board.factories import BoardDriver
from tests.results.factories import build_partial_decryption, end_voting, read_votes
from tests.write_ins.factories import post_decision, propose_name


def test_board_opens_the_totals_of_approved_and_other_write_ins(session, client):
    board = BoardDriver(session, client)
    election = board.election
    election.allow_write_ins = True
    session.commit()
    board.complete_steps()
    board.publish().raise_for_status()
    session.refresh(election)
    write_in = propose_name(session, election, "Dee Fox")
    propose_name(session, election, "dee fox")
    propose_name(session, election, "Mickey Mouse")
    post_decision(
        client, build_auth_headers(board.organiser), write_in, "approve"
    ).raise_for_status()
    end_voting(session, election)

    for member in board.members[: board.threshold]:
        share = board.generated.shares[member.id]
        body = {"factors": build_partial_decryption(session, election, member.id, share).factors}
        board.request_as_member(member, "POST", "/decryption", body).raise_for_status()

    session.expire_all()
    assert read_votes(session, election) == {"Ann Lee": 0, "Bob Ray": 0, "Dee Fox": 2, "other": 1}
