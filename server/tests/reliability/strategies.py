"""Hypothesis strategies for request bodies, derived from the OpenAPI document."""

from datetime import date

from hypothesis import strategies as st

from tests.contract.operations import OPENAPI_DOCUMENT, ROUTES, VALID_BODIES

# NUL and lone surrogates are valid in JSON, and database drivers raise on them.
TEXT = st.text(st.characters(), max_size=20) | st.sampled_from(["\x00", "a\ud83c", "a" * 2000])
INTEGERS = st.integers(-1, 6) | st.integers()
SCALARS = st.none() | st.booleans() | INTEGERS | st.floats() | TEXT
JSON_VALUES = st.recursive(
    SCALARS, lambda values: st.lists(values) | st.dictionaries(TEXT, values), max_leaves=4
)
DATES = (
    st.dates(date(2027, 6, 9), date(2027, 6, 13))
    | st.dates()
    | st.sampled_from([date.min, date.max])
).map(str)


def build_value_strategy(schema):
    """Generate values of the JSON type that `schema` names, ignoring its other constraints."""
    match _resolve_reference(schema):
        case {"anyOf": schemas}:
            return st.one_of([build_value_strategy(schema) for schema in schemas])
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": "date"}:
            return DATES
        case {"items": item_schema}:
            return st.lists(build_value_strategy(item_schema), max_size=3)
        case {"properties": properties}:
            fields = {name: build_value_strategy(schema) for name, schema in properties.items()}
            return st.fixed_dictionaries(fields)
        case {"additionalProperties": value_schema}:
            return st.dictionaries(DATES | TEXT, build_value_strategy(value_schema), max_size=3)
        case {"type": json_type}:
            strategies = {"string": TEXT, "integer": INTEGERS, "boolean": st.booleans()}
            return st.none() if json_type == "null" else strategies[json_type]


def build_body_strategy(operation):
    """Generate the operation's valid body with up to 3 fields replaced.

    A body that is random throughout would never get past the schema to the services.
    """
    method, path = ROUTES[operation]
    request_body = OPENAPI_DOCUMENT["paths"][path][method.lower()]["requestBody"]
    random_bodies = build_value_strategy(request_body["content"]["application/json"]["schema"])

    @st.composite
    def draw_body(draw):
        random_body = draw(random_bodies.filter(bool))
        fields = draw(st.lists(st.sampled_from(sorted(random_body)), min_size=1, max_size=3))
        return VALID_BODIES[operation] | {
            field: draw(st.just(random_body[field]) | JSON_VALUES) for field in fields
        }

    return draw_body()


def _resolve_reference(schema):
    if "$ref" in schema:
        return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    return schema
