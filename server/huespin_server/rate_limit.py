"""The limit on writes per client address. Publisher IDs cost nothing, so they cannot be the key."""

import logging

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from huespin_server.config import Settings


def is_read_request() -> bool:
    return request.method in {"GET", "HEAD", "OPTIONS"}


def init_rate_limit(app: Flask, settings: Settings) -> None:
    limiter = Limiter(
        get_remote_address,
        app=app,
        application_limits=[settings.write_rate_limit],
        storage_uri=settings.rate_limit_storage_url,
        headers_enabled=True,
    )
    limiter.request_filter(is_read_request)
    # At the INFO level, the limiter logs the address of each refused client.
    limiter.logger.setLevel(logging.WARNING)
