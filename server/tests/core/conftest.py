import pytest
from fastapi.testclient import TestClient

from ritma.app import create_app


@pytest.fixture
def create_client(settings, services, database):
    """Return a function that creates a client of an app with overridden settings."""
    return lambda **overrides: TestClient(
        create_app(settings.model_copy(update=overrides), services)
    )
