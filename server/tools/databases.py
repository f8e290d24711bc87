"""Creation, migration and removal of databases on a running PostgreSQL instance."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from huespin_server import create_app
from huespin_server.config import ConfigurationError, Settings, load_settings
from huespin_server.database import (
    CONNECT_TIMEOUT_SECONDS,
    MIGRATIONS_DIRECTORY,
    build_engine_url,
    db,
)

DEFAULT_DATABASE_URL = "postgresql:///huespin_dev"


def get_database_url() -> str:
    """Return the validated DATABASE_URL, or the URL of the local development database."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return load_settings({"DATABASE_URL": database_url}).database_url


@contextmanager
def connect_to_instance(database_url: str) -> Iterator[Connection]:
    """Connect to the maintenance database of the instance that `database_url` points to."""
    engine = create_engine(
        build_engine_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        yield connection


@contextmanager
def bind_database(database_url: str) -> Iterator[None]:
    """Bind `db` to `database_url`, and close its connections on exit."""
    with create_app(Settings(database_url=database_url)).app_context():
        try:
            yield
        finally:
            db.session.close()
            db.engine.dispose()


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise ConfigurationError("DATABASE_URL: must name a database")
    with connect_to_instance(database_url) as connection:
        if name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            quoted_name = connection.dialect.identifier_preparer.quote_identifier(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )


def build_alembic_config() -> Config:
    """Return a configuration without alembic.ini, which would replace the logging handlers."""
    config = Config()
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    return config


def migrate_database(database_url: str) -> None:
    with bind_database(database_url):
        command.upgrade(build_alembic_config(), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database on exit."""
    name = f"huespin_test_{uuid4().hex}"
    url = make_url(get_database_url()).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    try:
        create_database_if_missing(database_url)
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_instance(database_url) as connection:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
