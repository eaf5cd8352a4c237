"""Writes what the app takes from the server: the OpenAPI file and the product's limits."""

import json
from pathlib import Path

from supperday import product_limits
from supperday.main import create_api

PROJECT_ROOT = Path(__file__).parents[2]


def write_openapi_file() -> None:
    document = json.dumps(create_api().openapi(), indent=2)
    (PROJECT_ROOT / "server/openapi.json").write_text(f"{document}\n")


def write_limits_file() -> None:
    declarations = "".join(
        f"export const {name} = {value};\n"
        for name, value in vars(product_limits).items()
        if name.isupper()
    )
    header = "// Generated from server/supperday/product_limits.py by `npm run generate:api`.\n"
    (PROJECT_ROOT / "src/constants/limits.ts").write_text(header + declarations)


if __name__ == "__main__":
    write_openapi_file()
    write_limits_file()
