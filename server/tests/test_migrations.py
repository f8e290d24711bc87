from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from huespin_server.database import db
from tools.databases import bind_database, build_alembic_config, create_temporary_database


def test_the_migrations_match_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, db.metadata) == []


def test_a_full_downgrade_removes_the_tables():
    with create_temporary_database() as database_url, bind_database(database_url):
        command.downgrade(build_alembic_config(), "base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
