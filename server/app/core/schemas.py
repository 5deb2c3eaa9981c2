"""Base model and field types for request and response bodies."""

from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

# Pydantic serialises Decimal as a string by default; the API contract is a JSON number.
JsonDecimal = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]


def collapse_whitespace(value: str) -> str:
    line = " ".join(value.split())
    # PostgreSQL cannot store NUL in a text column.
    if "\0" in line or not line:
        raise ValueError("must be non-empty text without NUL characters")
    return line


SingleLineText = Annotated[str, AfterValidator(collapse_whitespace)]


class ApiModel(BaseModel):
    """snake_case attributes in Python, camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )
