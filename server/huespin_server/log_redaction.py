"""A logging filter for gunicorn's error log."""

from logging import LogRecord

# Gunicorn follows these prefixes with the client address, the query string or a header line.
REDACTED_PREFIXES = ("Invalid request", "Error handling request")


def redact_request_details(record: LogRecord) -> bool:
    """Truncate a message about a request to its prefix, and keep every record."""
    for prefix in REDACTED_PREFIXES:
        if record.getMessage().startswith(prefix):
            record.msg = prefix
            record.args = ()
    return True
