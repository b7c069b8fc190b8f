"""Probes for load balancers and process supervisors."""

from typing import Literal

from fastapi import APIRouter

from tallyseal.core.database import DatabaseSession, get_database_time
from tallyseal.core.redis import get_redis, tolerate_redis_outage
from tallyseal.core.schemas import ResponseSchema

router = APIRouter(tags=["operations"])


class Health(ResponseSchema):
    status: Literal["ok"] = "ok"


class Readiness(Health):
    is_redis_available: bool


@router.get("/health")
async def get_health() -> Health:
    """Answer while the process runs."""
    return Health()


@router.get("/ready")
def get_readiness(session: DatabaseSession) -> Readiness:
    """Answer 503 without PostgreSQL. The API works without Redis, so that is only reported."""
    get_database_time(session)
    is_redis_available = False
    with tolerate_redis_outage():
        is_redis_available = bool(get_redis().ping())
    return Readiness(is_redis_available=is_redis_available)
