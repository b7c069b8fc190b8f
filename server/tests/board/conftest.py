import pytest

from tests.board.factories import BoardDriver


@pytest.fixture
def board(session, client):
    return BoardDriver(session, client)


@pytest.fixture
def published_board(session, board):
    board.complete_steps()
    board.publish().raise_for_status()
    session.refresh(board.election)
    return board
