from tallyseal.accounts.schemas import Password
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.deletion.errors import DeletionError


class DeletionPlan(ResponseSchema):
    deletes_organisation: bool
    # Why deletion would be refused now.
    obstacle: DeletionError | None


class DeletionRequest(RequestSchema):
    password: Password
    # What the caller was shown. The request is refused if the plan has changed since.
    deletes_organisation: bool
