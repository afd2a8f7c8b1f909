"""Generates invalid and extreme values for the fields that a JSON Schema declares."""

from random import Random

WRONG_TYPES = [None, True, 1.5, "text", [None], {"key": {}}]
HOSTILE_TEXT = "%(x)s {} {{7*7}} <b>'\"\\ %_ =?utf-8?q?=0A?= \r\nBcc: \x1b\u202e\u2028İß😀"
BAD_STRINGS = ["", " \n", "a\x00b", "a\ud800b", "\u0301", HOSTILE_TEXT]
BAD_INTEGERS = [-1, 2**31, 2**63, 10**400, float("inf"), float("nan"), "²"]
BAD_VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "2027-02-30", "1970-01-01", "2199-12-31", "\x00"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "1970-01-01T00:00:00+23:59",
        "2199-12-31T23:59:59-23:59",
        "2027-01-01T00:00:00+99:99",
        "2027-01-01T00:00:00",
    ],
    "email": ["a\x00@example.com", "\ud800@example.com", "a@xn--a.example", "ü@bücher.example"],
    "uuid": ["00000000-0000-0000-0000-000000000000", "\ud800" * 32, 2**128],
    "binary": [b""],
}
EXAMPLES_BY_FORMAT = {
    "date": "2027-01-01",
    "date-time": "2027-01-01T00:00:00Z",
    "email": "kim@example.com",
    "uuid": "11111111-1111-4111-8111-111111111111",
}
NESTING_DEPTH = 100_000
MALFORMED_JSON = [
    b"",
    b"null",
    b'{"a":',
    b'{"\xff":1}',
    b'{"\\ud800\\u0000":1}',
    b"9" * 5000,
    b"[" * NESTING_DEPTH + b"]" * NESTING_DEPTH,
    b'{"a":' * NESTING_DEPTH + b"1" + b"}" * NESTING_DEPTH,
    b" " * 2**20 + b"{}",
]


def resolve_schema(schema, components):
    """Inline each $ref, and drop the null alternative."""
    if "$ref" in schema:
        return resolve_schema(components[schema["$ref"].rpartition("/")[2]], components)
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0], components)
    if "items" in schema:
        return schema | {"items": resolve_schema(schema["items"], components)}
    properties = schema.get("properties", {}).items()
    return schema | {
        "properties": {name: resolve_schema(each, components) for name, each in properties}
    }


def build_example(schema):
    """Return a valid value with the required fields only."""
    match schema["type"]:
        case "object":
            return {name: build_example(schema["properties"][name]) for name in schema["required"]}
        case "array":
            return [build_example(schema["items"])]
        case "integer":
            return schema.get("minimum", 1)
        case "boolean":
            return False
    if "enum" in schema:
        return schema["enum"][0]
    return EXAMPLES_BY_FORMAT.get(schema.get("format"), "Text")


def list_bad_scalars(schema):
    if schema.get("format"):
        return BAD_VALUES_BY_FORMAT[schema["format"]]
    if schema["type"] == "integer":
        return [*BAD_INTEGERS, schema.get("maximum", 0)]
    if "enum" in schema:
        return ["\x00\ud800"]
    if schema["type"] != "string":
        return []
    # Random characters do not compress, so they reach the size limit of an index entry.
    max_length = schema.get("maxLength", 1000)
    code_points = Random(max_length).choices(range(0x20000, 0x2A6DF), k=min(max_length, 4000))
    return [*BAD_STRINGS, "".join(map(chr, code_points)), "x" * (max_length + 1)]


def generate_bad_values(schema, valid_value):
    """Yield copies of valid_value in which one field, at any depth, has a bad value."""
    yield from WRONG_TYPES
    yield from list_bad_scalars(schema)
    if schema["type"] == "array":
        valid_item = valid_value[0]
        yield from ([], [valid_item] * 2, [valid_item] * (schema.get("maxItems", 1000) + 1))
        yield from ([each] for each in generate_bad_values(schema["items"], valid_item))
    if schema["type"] == "object":
        yield from generate_bad_objects(schema, valid_value)


def generate_bad_objects(schema, valid_object):
    for name, field_schema in schema["properties"].items():
        valid_value = valid_object.get(name, build_example(field_schema))
        yield {key: value for key, value in valid_object.items() if key != name}
        for bad_value in generate_bad_values(field_schema, valid_value):
            yield valid_object | {name: bad_value}
