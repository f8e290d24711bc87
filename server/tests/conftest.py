import pytest
from sqlalchemy import create_engine, text

from huespin_server import create_app
from huespin_server.config import Settings
from huespin_server.database import build_engine_url, db
from tests.support import Publisher
from tools.databases import create_temporary_database


def close_connections(app):
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(
        build_engine_url(database_url), isolation_level="AUTOCOMMIT", pool_pre_ping=True
    )
    yield engine
    engine.dispose()


@pytest.fixture
def execute_sql(engine):
    """Run a statement on a connection that the application does not use, and return its rows."""

    def execute(statement):
        with engine.connect() as connection:
            result = connection.execute(text(statement))
            return result.all() if result.returns_rows else []

    return execute


@pytest.fixture(autouse=True)
def delete_wheels(execute_sql):
    execute_sql("DELETE FROM wheels")


@pytest.fixture(scope="session")
def app(database_url):
    app = create_app(Settings(database_url=database_url, write_rate_limit="1000000/minute"))
    yield app
    close_connections(app)


@pytest.fixture
def create_configured_app(database_url):
    apps = []

    def create(**settings):
        apps.append(create_app(Settings(database_url=database_url, **settings)))
        return apps[-1]

    yield create
    for app in apps:
        close_connections(app)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def owner(app):
    return Publisher(app)


@pytest.fixture
def other_publisher(app):
    return Publisher(app)


@pytest.fixture
def wheel_id(owner):
    """The ID of the wheel "Dinner", published by `owner`."""
    return owner.publish_wheel().json["objectId"]
