"""The background processes: `celery --app tallyseal.worker worker`, and `beat`."""

from celery.signals import celeryd_init, setup_logging

from tallyseal.core.discovery import import_domain_modules
from tallyseal.core.jobs import build_beat_schedule, celery_app
from tallyseal.core.logs import configure_logging

import_domain_modules("models")
import_domain_modules("tasks")
celery_app.conf.beat_schedule = build_beat_schedule()


# A worker issues its start-up warnings before `setup_logging`.
@celeryd_init.connect
@setup_logging.connect
def replace_celery_logging(**_arguments: object) -> None:
    configure_logging()
