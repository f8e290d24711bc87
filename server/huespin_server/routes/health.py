"""The health check for load balancers."""

from apiflask import APIBlueprint
from sqlalchemy import select

from huespin_server.database import db
from huespin_server.models import Wheel
from huespin_server.openapi import describe_errors
from huespin_server.schemas import HealthStatus

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthStatus)
@blueprint.doc(operation_id="checkHealth", responses=describe_errors())
def check_health() -> HealthStatus:
    """Check that the database is reachable and has the wheels table."""
    db.session.execute(select(Wheel.id).limit(1))
    return HealthStatus(status="ok")
