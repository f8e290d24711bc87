"""Generate openapi.json from the routes. No database is needed."""

import argparse
import json
import sys
from pathlib import Path

from huespin_server import create_app
from huespin_server.config import Settings

DOCUMENT_PATH = Path(__file__).resolve().parent.parent / "openapi.json"


def render_document() -> str:
    app = create_app(Settings(database_url="postgresql://"))
    return json.dumps(app.spec, indent=2) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--check", action="store_true", help="write nothing, and fail if the file is stale"
    )
    arguments = parser.parse_args()

    document = render_document()
    if not arguments.check:
        DOCUMENT_PATH.write_text(document, encoding="utf-8")
    elif DOCUMENT_PATH.read_text(encoding="utf-8") != document:
        sys.exit("server/openapi.json is stale. Run: poetry -C server run python -m tools.openapi")


if __name__ == "__main__":
    main()
