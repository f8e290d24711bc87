"""The database connection and its migrations."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from pydantic_core import from_json
from sqlalchemy import URL, make_url

from huespin_server.config import Settings
from huespin_server.models import Base

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parent.parent / "migrations"
CONNECT_TIMEOUT_SECONDS = 3

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> URL:
    """Select psycopg2, since SQLAlchemy maps a plain postgresql:// URL to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Replaces pooled connections that a database restart has closed.
        "pool_pre_ping": True,
        # Keeps search text out of exception messages.
        "hide_parameters": True,
        "json_deserializer": from_json,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
