import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError


@pytest.mark.parametrize(
    "error",
    [OperationalError(None, None, ConnectionRefusedError()), PoolTimeoutError()],
    ids=["connection refused", "pool exhausted"],
)
def test_page_reports_an_unavailable_database(client, editor, error):
    engine = client.app.state.session_factory().bind.sync_engine

    @event.listens_for(engine, "checkout")
    def fail_checkout(*_):
        raise error

    response = client.get("/admin/classes/list")
    assert response.status_code == 503
    assert "Try again in a moment" in response.text
