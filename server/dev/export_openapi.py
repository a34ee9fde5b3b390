"""Prints the OpenAPI file without starting a server."""

import json

from twinleaf.app import create_api

print(json.dumps(create_api().openapi(), indent=2))
