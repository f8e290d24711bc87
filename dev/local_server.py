"""The HTTP server and the error reporting that both server scripts use."""

import os
import signal
import socket
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from types import FrameType

from alembic.util import CommandError
from flask import Flask
from sqlalchemy.exc import DBAPIError
from werkzeug.serving import WSGIRequestHandler, make_server

from huespin_server.config import ConfigurationError

MAX_PORT = 65535
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


class SilentRequestHandler(WSGIRequestHandler):
    def log(self, type: str, message: str, *args: object) -> None:
        """Discard Werkzeug's request log, which has client addresses and search text."""


def handle_stop_signal(_signal_number: int, _frame: FrameType | None) -> None:
    # A process manager repeats the terminal's signal, which must not interrupt the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def install_signal_handlers() -> None:
    """Make SIGINT and SIGTERM run the pending cleanup and exit with status 0."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)


@contextmanager
def report_startup_errors() -> Iterator[None]:
    """Exit with status 1 and a one-line message if the server cannot start."""
    try:
        yield
    except DBAPIError as error:
        summary = str(error.orig).partition("\n")[0]
        sys.exit(f"PostgreSQL (DATABASE_URL): {summary}")
    except CommandError as error:
        sys.exit(f"Migration failed: {error}")
    except ConfigurationError as error:
        sys.exit(str(error))


def parse_port(value: str) -> int:
    if not value.isdecimal() or int(value) > MAX_PORT:
        raise ConfigurationError(f"The port must be between 0 and {MAX_PORT}, got {value}")
    return int(value)


def open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        reason = os.strerror(error.errno or 0)
        raise ConfigurationError(f"Port {port} is unavailable: {reason}") from error


def serve_app(app: Flask, listener: socket.socket) -> None:
    """Serve until the process exits, with no debugger and no reloader."""
    host, port = listener.getsockname()
    server = make_server(
        host, port, app, threaded=True, request_handler=SilentRequestHandler, fd=listener.fileno()
    )
    server.serve_forever()
