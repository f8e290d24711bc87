"""Operations on a publisher's own wheels: publish, update and unpublish."""

import hashlib
from uuid import UUID

from sqlalchemy import func, select

from huespin_server.database import db
from huespin_server.errors import ErrorCode, MarketError, WheelNotFoundError
from huespin_server.models import Wheel
from huespin_server.schemas import WheelContent
from huespin_server.services.word_filter import check_content

MAX_WHEELS_PER_PUBLISHER = 20


def hash_publisher_id(publisher_id: str) -> bytes:
    """Return the SHA-256 digest that is stored in place of the credential."""
    return hashlib.sha256(publisher_id.lower().encode()).digest()


def publish_wheel(
    publisher_digest: bytes, content: WheelContent, idempotency_key: str | None
) -> Wheel:
    """Create a wheel, or update the publisher's published wheel that has `idempotency_key`."""
    check_content(content)
    _lock_publisher(publisher_digest)
    wheel = _lock_wheel_by_key(publisher_digest, idempotency_key) if idempotency_key else None
    if wheel is None:
        _check_publish_limit(publisher_digest)
        wheel = Wheel(publisher_digest=publisher_digest, idempotency_key=idempotency_key)
        db.session.add(wheel)
    wheel.set_content(content)
    db.session.commit()
    return wheel


def update_wheel(wheel_id: UUID, publisher_digest: bytes, content: WheelContent) -> Wheel:
    wheel = _lock_owned_wheel(wheel_id, publisher_digest)
    if wheel.status == "removed":
        raise WheelNotFoundError
    check_content(content)
    wheel.set_content(content)
    db.session.commit()
    return wheel


def unpublish_wheel(wheel_id: UUID, publisher_digest: bytes) -> None:
    """Mark the wheel as removed. Its owner can repeat the call."""
    wheel = _lock_owned_wheel(wheel_id, publisher_digest)
    wheel.status = "removed"
    db.session.commit()


def _lock_publisher(publisher_digest: bytes) -> None:
    """Block the publisher's other publishes, in every process, until the transaction ends."""
    lock_key = int.from_bytes(publisher_digest[:8], signed=True)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def _lock_wheel_by_key(publisher_digest: bytes, idempotency_key: str) -> Wheel | None:
    return db.session.scalar(
        select(Wheel)
        .where(
            Wheel.publisher_digest == publisher_digest,
            Wheel.idempotency_key == idempotency_key,
            Wheel.status == "published",
        )
        .with_for_update()
    )


def _lock_owned_wheel(wheel_id: UUID, publisher_digest: bytes) -> Wheel:
    """Return the publisher's wheel with its row locked. Only its owner finds a removed wheel."""
    wheel = db.session.get(Wheel, wheel_id, with_for_update=True)
    if wheel is None:
        raise WheelNotFoundError
    if wheel.publisher_digest == publisher_digest:
        return wheel
    if wheel.status == "removed":
        raise WheelNotFoundError
    raise MarketError(ErrorCode.NOT_OWNER, "X-Publisher-Id: another publisher owns this wheel")


def _check_publish_limit(publisher_digest: bytes) -> None:
    published_count = db.session.scalars(
        select(func.count()).where(
            Wheel.publisher_digest == publisher_digest, Wheel.status == "published"
        )
    ).one()
    if published_count >= MAX_WHEELS_PER_PUBLISHER:
        raise MarketError(
            ErrorCode.PUBLISH_LIMIT_REACHED,
            f"X-Publisher-Id: already has the maximum of {MAX_WHEELS_PER_PUBLISHER} wheels",
        )
