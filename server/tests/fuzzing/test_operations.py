"""No input makes an operation answer 5xx. The test client raises the server's exception.

FUZZ_EXAMPLE_COUNT raises the number of generated requests per operation, for a longer run.
"""

import json
import os
from urllib.parse import quote

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from tests.fuzzing.mutations import HOSTILE_NUMBERS, HOSTILE_TEXTS, iterate_mutations
from tests.fuzzing.valid_requests import OPENAPI_DOCUMENT, OPERATIONS

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))


def list_free_parameters(operation):
    """Return the parameters other than the ids in the path, which stay real."""
    return [
        parameter
        for parameter in operation.get("parameters", [])
        if parameter["in"] != "path" or parameter["schema"].get("format") != "uuid"
    ]


OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if "requestBody" in operation or list_free_parameters(operation)
]


@pytest.fixture(scope="module")
def schema(app):
    schemathesis.serializer.alias("message/rfc822", "text/plain")
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    # Requests go to the app in this process, and never to a socket.
    schema.app = app
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_generated_requests_cause_no_server_error(schema, operation_id, valid_request):
    free_names = {parameter["name"] for parameter in list_free_parameters(OPERATIONS[operation_id])}
    real_ids = {
        name: str(value)
        for name, value in valid_request.path_parameters.items()
        if name not in free_names
    }
    operation = schema.find_operation_by_id(operation_id)
    cases = st.one_of([operation.as_strategy(mode) for mode in GenerationMode])

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(cases)
    def send_case(case):
        case.path_parameters.update(real_ids)
        case.call_and_validate(headers=valid_request.headers, checks=[not_a_server_error])

    send_case()


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_one_hostile_value_in_a_valid_request_causes_no_server_error(
    client, operation_id, valid_request
):
    overrides = []
    for parameter in list_free_parameters(OPERATIONS[operation_id]):
        for value in map(str, HOSTILE_TEXTS + HOSTILE_NUMBERS):
            if parameter["in"] == "path":
                overrides.append({"path_parameters": {parameter["name"]: quote(value, safe="")}})
            else:
                overrides.append({"params": {parameter["name"]: value}})
    json_headers = {"Content-Type": "application/json"}
    overrides += [
        {"content": json.dumps(body), "headers": json_headers}
        for body in iterate_mutations(valid_request.options.get("json") or {})
    ]

    for override in overrides:
        assert valid_request.send(client, **override).status_code < 500, override
