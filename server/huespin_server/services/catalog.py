"""Operations on one wheel that are open to every caller."""

from uuid import UUID

from sqlalchemy import update

from huespin_server.database import db
from huespin_server.errors import WheelNotFoundError
from huespin_server.models import Wheel


def get_published_wheel(wheel_id: UUID) -> Wheel:
    wheel = db.session.get(Wheel, wheel_id)
    if wheel is None or wheel.status == "removed":
        raise WheelNotFoundError
    return wheel


def increment_add_count(wheel_id: UUID) -> None:
    updated_id = db.session.scalar(
        update(Wheel)
        .where(Wheel.id == wheel_id, Wheel.status == "published")
        .values(add_count=Wheel.add_count + 1)
        .returning(Wheel.id)
    )
    if updated_id is None:
        raise WheelNotFoundError
    db.session.commit()
