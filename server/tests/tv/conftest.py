import pytest

from tests.tv.support import start_pairing


@pytest.fixture
def pairing(client):
    return start_pairing(client)
