"""Serve an empty market on 127.0.0.1, and drop its database on SIGINT or SIGTERM."""

import argparse

from huespin_server import create_app
from huespin_server.config import Settings
from local_server import (
    install_signal_handlers,
    open_listener,
    parse_port,
    report_startup_errors,
    serve_app,
)
from tools.databases import create_temporary_database

WRITE_RATE_LIMIT = "1000000/minute"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=parse_port, required=True)
    parser.add_argument(
        "--cors-origin", action="append", default=[], metavar="URL", help="can be repeated"
    )
    arguments = parser.parse_args()

    with (
        open_listener("127.0.0.1", arguments.port) as listener,
        create_temporary_database() as database_url,
    ):
        settings = Settings(
            database_url=database_url,
            cors_origins=arguments.cors_origin,
            write_rate_limit=WRITE_RATE_LIMIT,
        )
        serve_app(create_app(settings), listener)


if __name__ == "__main__":
    install_signal_handlers()
    with report_startup_errors():
        main()
