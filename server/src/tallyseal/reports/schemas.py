from uuid import UUID

from tallyseal.core.schemas import ResponseSchema


class Participant(ResponseSchema):
    """A voter who is recorded as having voted."""

    id: UUID
    name: str
    email: str
