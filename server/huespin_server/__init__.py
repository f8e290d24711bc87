"""HTTP API of the Huespin wheel market."""

from huespin_server.app import create_app

__all__ = ["create_app"]
