"""The base class and field types of the protocol's JSON documents."""

from datetime import UTC, datetime
from typing import Annotated, Final

import rfc8785
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

FORMAT_VERSION: Final = 1


def _truncate_to_utc_seconds(value: datetime) -> datetime:
    return value.astimezone(UTC).replace(microsecond=0)


Hex = Annotated[str, StringConstraints(pattern=r"^([0-9a-f]{2})*$")]
Hash = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
OptionId = Annotated[str, StringConstraints(pattern=r"^[0-9a-z-]{1,64}$")]
Time = Annotated[AwareDatetime, AfterValidator(_truncate_to_utc_seconds)]


class ProtocolMessage(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        frozen=True,
        json_schema_serialization_defaults_required=True,
    )

    def to_canonical_json(self) -> str:
        """Serialise by RFC 8785."""
        return rfc8785.dumps(self.model_dump(mode="json")).decode()
