"""Writes the OpenAPI document to standard output."""

import json

from supperday.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
