import json

from celery import Celery
from structlog.testing import capture_logs

from tallyseal.accounts.tasks import purge_sign_ups
from tallyseal.core import jobs
from tallyseal.core.redis import build_redis_key, get_redis

TASK_NAME = "tallyseal.accounts.tasks.purge_sign_ups"


def test_task_is_queued_under_the_key_prefix_after_commit(session):
    queue_key = build_redis_key("celery")
    jobs.dispatch_task_after_commit(session, purge_sign_ups)
    assert get_redis().llen(queue_key) == 0

    session.commit()

    assert json.loads(get_redis().lpop(queue_key))["headers"]["task"] == TASK_NAME


def test_dispatch_only_logs_while_redis_is_down(redis_outage, settings, monkeypatch):
    offline_app = Celery(set_as_current=False)
    offline_app.conf.update(jobs.build_celery_configuration())
    monkeypatch.setattr(jobs, "celery_app", offline_app)

    with capture_logs() as entries:
        jobs.dispatch_task(purge_sign_ups)

    assert [entry["event"] for entry in entries] == ["redis_unavailable"]


def test_periodic_task_is_scheduled_at_its_interval():
    assert jobs.build_beat_schedule()[TASK_NAME]["schedule"] == 3600
