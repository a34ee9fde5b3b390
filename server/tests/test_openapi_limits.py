"""The app compares its limits with the OpenAPI file, so the file must state them."""

LIMIT_KEYWORDS_BY_TYPE = {
    "string": {"maxLength", "format", "enum", "const"},
    "array": {"maxItems"},
    "integer": {"maximum", "exclusiveMaximum"},
    "number": {"maximum", "exclusiveMaximum"},
}


def is_unbounded(schema):
    limit_keywords = LIMIT_KEYWORDS_BY_TYPE.get(schema.get("type"))
    has_counted_pattern = "{" in schema.get("pattern", "")
    return (
        limit_keywords is not None and limit_keywords.isdisjoint(schema) and not has_counted_pattern
    )


def test_every_request_field_states_its_limit(app):
    schemas = app.openapi()["components"]["schemas"]
    request_schemas = {
        name: schema
        for name, schema in schemas.items()
        if schema.get("additionalProperties") is False
    }

    unbounded_fields = [
        f"{schema_name}.{field_name}"
        for schema_name, schema in request_schemas.items()
        for field_name, field in schema["properties"].items()
        if any(is_unbounded(variant) for variant in field.get("anyOf", [field]))
    ]

    assert request_schemas
    assert unbounded_fields == []
