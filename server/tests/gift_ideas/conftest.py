import pytest


@pytest.fixture
async def wish_id(ben):
    return await ben.create_record("wish-items", title="Camera")
