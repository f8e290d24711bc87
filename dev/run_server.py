"""Serve the development market, with sample wheels, to this computer and its network."""

import json
import os
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

from sqlalchemy import select

from huespin_server import create_app
from huespin_server.config import load_settings
from huespin_server.database import db
from huespin_server.models import Wheel
from huespin_server.schemas import WheelContent
from huespin_server.services.publishing import hash_publisher_id
from local_server import (
    install_signal_handlers,
    open_listener,
    parse_port,
    report_startup_errors,
    serve_app,
)
from tools.databases import (
    bind_database,
    create_database_if_missing,
    get_database_url,
    migrate_database,
)

DEFAULT_PORT = "5050"
ALL_INTERFACES = "0.0.0.0"
# Expo's browser preview, opened as localhost or by this computer's IPv4 address.
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|[0-9.]+):8081$"
SAMPLE_WHEELS_PATH = Path(__file__).with_name("sampleWheels.json")


def load_sample_wheels(database_url: str) -> None:
    """Insert the sample wheels if the database has no wheels. The first sample is the newest."""
    with bind_database(database_url):
        if db.session.scalar(select(Wheel.id).limit(1)) is not None:
            return
        now = datetime.now(UTC)
        for index, sample in enumerate(json.loads(SAMPLE_WHEELS_PATH.read_bytes())):
            wheel = Wheel(
                publisher_digest=hash_publisher_id(str(uuid4())),
                add_count=sample["addCount"],
                created_at=now - timedelta(days=index),
            )
            wheel.set_content(WheelContent(name=sample["name"], options=sample["options"]))
            db.session.add(wheel)
        db.session.commit()


def main() -> None:
    port = parse_port(os.environ.get("PORT") or DEFAULT_PORT)
    settings = load_settings(
        {"CORS_ORIGINS": PREVIEW_ORIGIN_PATTERN, **os.environ, "DATABASE_URL": get_database_url()}
    )
    with open_listener(ALL_INTERFACES, port) as listener:
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
        load_sample_wheels(settings.database_url)
        print(f"The market server is listening on port {listener.getsockname()[1]}.", flush=True)
        serve_app(create_app(settings), listener)


if __name__ == "__main__":
    install_signal_handlers()
    with report_startup_errors():
        main()
