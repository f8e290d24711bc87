import pytest

from huespin_server import create_app
from huespin_server.config import ConfigurationError, load_settings
from huespin_server.database import build_engine_url

ENVIRONMENT = {"DATABASE_URL": "postgresql:///huespin"}


def test_the_application_does_not_start_without_a_database_url(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(ConfigurationError, match=r"^DATABASE_URL is not set"):
        create_app()


def test_only_the_database_url_is_required():
    assert load_settings(ENVIRONMENT).model_dump() == {
        "database_url": "postgresql:///huespin",
        "cors_origins": [],
        "write_rate_limit": "120/minute",
        "rate_limit_storage_url": "memory://",
        "trusted_proxy_count": 0,
    }


def test_an_empty_variable_counts_as_unset():
    assert load_settings({**ENVIRONMENT, "WRITE_RATE_LIMIT": ""}).write_rate_limit == "120/minute"


def test_splits_cors_origins_at_commas():
    settings = load_settings({**ENVIRONMENT, "CORS_ORIGINS": "https://a.test, https://b.test"})

    assert settings.cors_origins == ["https://a.test", "https://b.test"]


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DATABASE_URL", "huespin"),
        ("DATABASE_URL", "sqlite:///huespin.db"),
        ("WRITE_RATE_LIMIT", "often"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_the_error_names_the_invalid_variable(variable, value):
    with pytest.raises(ConfigurationError, match=f"^{variable}: "):
        load_settings({**ENVIRONMENT, variable: value})


def test_the_error_omits_the_database_password():
    with pytest.raises(ConfigurationError) as error:
        load_settings({"DATABASE_URL": "postgresql://user:s3cret@host:port/huespin"})

    assert "s3cret" not in str(error.value)


@pytest.mark.parametrize("url", ["postgresql:///huespin", "postgres:///huespin"])
def test_a_plain_url_selects_psycopg2(url):
    assert str(build_engine_url(url)) == "postgresql+psycopg2:///huespin"
