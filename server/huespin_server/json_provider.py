"""JSON encoding and decoding for requests and responses."""

from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class ApiJSONProvider(DefaultJSONProvider):
    def dumps(self, obj: Any, **kwargs: Any) -> str:
        # Pydantic's encoder is faster than the standard library's on a page of wheels.
        return to_json(obj, indent=kwargs.get("indent")).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            # Flask answers 400 to a ValueError from the decoder, and 500 to any other exception.
            raise ValueError("JSON nesting exceeds the recursion limit") from error
