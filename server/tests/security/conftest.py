import pytest


@pytest.fixture
def class_id(content):
    """The id of one class in a catalogue that is large enough for a plan."""
    return content.create_classes(8)[0].id
