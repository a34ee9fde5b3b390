"""Generates valid and invalid requests for every operation of the OpenAPI file."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.databases import SERVER_DIRECTORY
from tests.isolation.routes import build_path_parameters

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def couple(populated_couple):
    return populated_couple


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_request_gets_a_documented_response(operation, ann, target, second_worker):
    # Real ids let a request get past the membership and existence checks.
    known_parameters = build_path_parameters(operation.path, target)
    headers = {"Authorization": f"Bearer {ann.token}"}
    # Without a body or a query, the generated requests differ only in `Idempotency-Key`.
    example_count = 20 if operation.body or operation.query else 4
    status_codes = []

    @hypothesis_settings(
        max_examples=example_count, phases=[Phase.generate], suppress_health_check=HealthCheck
    )
    @given(operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE))
    def send_generated_request(case):
        for name in case.path_parameters.keys() & known_parameters.keys():
            case.path_parameters[name] = known_parameters[name]
        base_url = str(second_worker.client.base_url)
        response = case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)
        status_codes.append(response.status_code)

    await asyncio.to_thread(send_generated_request)

    assert max(status_codes) < 500
