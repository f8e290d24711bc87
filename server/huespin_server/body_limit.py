"""The limit on the size of a request body."""

from flask import Flask, request
from werkzeug.exceptions import RequestEntityTooLarge

MAX_BODY_BYTES = 16 * 1024


def check_body_size() -> None:
    if len(request.get_data()) > MAX_BODY_BYTES:
        raise RequestEntityTooLarge


def init_body_limit(app: Flask) -> None:
    # Werkzeug truncates a chunked body at this length without an error, so one extra byte is
    # read to detect the overflow.
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1
    app.before_request(check_body_size)
