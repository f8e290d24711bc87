"""The application factory."""

import os
from importlib.metadata import version

from apiflask import APIFlask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from huespin_server.body_limit import init_body_limit
from huespin_server.config import Settings, load_settings
from huespin_server.database import init_database
from huespin_server.error_handlers import register_error_handlers
from huespin_server.json_provider import ApiJSONProvider
from huespin_server.openapi import init_openapi
from huespin_server.rate_limit import init_rate_limit
from huespin_server.routes import health, wheels


def create_app(settings: Settings | None = None) -> APIFlask:
    """Create the application from `settings`, or from the environment if it is None."""
    settings = settings or load_settings(os.environ)

    app = APIFlask(
        "huespin_server",
        title="Huespin Market API",
        version=version("huespin-server"),
        docs_path=None,
    )
    app.json = ApiJSONProvider(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    CORS(app, origins=settings.cors_origins)

    init_database(app, settings)
    init_rate_limit(app, settings)
    init_body_limit(app)
    init_openapi(app)
    register_error_handlers(app)
    app.register_blueprint(health.blueprint)
    app.register_blueprint(wheels.blueprint)
    return app
