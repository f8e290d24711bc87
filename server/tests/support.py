"""Request builders that the tests share."""

from uuid import uuid4

UNKNOWN_WHEEL_ID = "00000000-0000-4000-8000-000000000000"


def build_content(name="Dinner", labels=("Tacos", "Ramen"), color_hex="#FF8800"):
    return {"name": name, "options": [{"label": label, "colorHex": color_hex} for label in labels]}


def get_error(response):
    return response.status_code, response.json["code"]


def get_names(response):
    return [wheel["name"] for wheel in response.json["items"]]


class Publisher:
    """One installation of the app: it sends its own publisher ID with every request."""

    def __init__(self, app):
        self.app = app
        self.id = str(uuid4())

    def send_request(self, method, path, headers=None, **options):
        headers = {"X-Publisher-Id": self.id, **(headers or {})}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def list_wheels(self, **query):
        return self.send_request("GET", "/wheels", query_string=query)

    def get_wheel(self, wheel_id):
        return self.send_request("GET", f"/wheels/{wheel_id}")

    def publish_wheel(self, content=None, idempotency_key=None):
        headers = {} if idempotency_key is None else {"Idempotency-Key": idempotency_key}
        return self.send_request("POST", "/wheels", headers, json=content or build_content())

    def update_wheel(self, wheel_id, content=None):
        return self.send_request("PUT", f"/wheels/{wheel_id}", json=content or build_content())

    def unpublish_wheel(self, wheel_id):
        return self.send_request("DELETE", f"/wheels/{wheel_id}")

    def add_wheel(self, wheel_id):
        return self.send_request("POST", f"/wheels/{wheel_id}/add")

    def publish_names(self, *names):
        """Publish one wheel for each name, in order, and return their IDs."""
        return [self.publish_wheel(build_content(name)).json["objectId"] for name in names]
