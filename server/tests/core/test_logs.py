import logging

import pytest

from ritma.core.logs import LOG_FORMAT, RedactingFormatter


@pytest.fixture(autouse=True)
def use_server_log_format(caplog):
    # pytest installs one handler for the whole run, so its formatter is restored afterwards.
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    yield
    caplog.handler.setFormatter(original_formatter)


def test_log_line_has_the_responses_request_id(client, caplog):
    request_id = client.get("/health").headers["X-Request-ID"]
    assert f"request_id={request_id} GET /health 200" in caplog.text


@pytest.mark.parametrize(("request_id", "is_kept"), [("a" * 32, True), ("a@example.com", False)])
def test_only_a_well_formed_forwarded_id_is_kept(client, request_id, is_kept):
    response = client.get("/health", headers={"X-Request-ID": request_id})
    assert (response.headers["X-Request-ID"] == request_id) == is_kept


@pytest.mark.parametrize(
    "url",
    ["/sign-in?token=secret", "/media/videos/1/secret/key/video.mp4", "/secret", "/admin/secret"],
)
def test_log_omits_the_requests_url(client, caplog, url):
    client.get(url)
    assert "GET /" in caplog.text
    assert "secret" not in caplog.text


def test_log_omits_exception_messages(caplog):
    email = "hannah@example.com"
    logging.getLogger("ritma").error("Failed", exc_info=ValueError(email))
    assert "ValueError" in caplog.text
    assert email not in caplog.text


def test_log_omits_an_exception_that_is_logged_as_the_message(caplog):
    email = "hannah@example.com"
    logging.getLogger("sqladmin").error(ValueError(email))
    assert "ValueError" in caplog.text
    assert email not in caplog.text
