from unittest.mock import Mock

from tallyseal.core.database import run_after_commit


def test_callback_runs_once_after_the_outer_commit(session):
    callback = Mock()
    run_after_commit(session, callback)
    session.begin_nested().commit()
    callback.assert_not_called()

    session.commit()
    session.commit()

    callback.assert_called_once()


def test_rollback_discards_the_callback(session):
    callback = Mock()
    run_after_commit(session, callback)

    session.rollback()
    session.commit()

    callback.assert_not_called()
