"""Entry point that the `flask` command discovers and gunicorn serves."""

from huespin_server import create_app

app = create_app()
