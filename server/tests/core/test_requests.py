def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_oversized_body_is_refused(client):
    assert client.post("/auth/email-link", json={"email": "x" * 300_000}).status_code == 413


def test_malformed_json_names_the_body(visitor):
    response = visitor.patch("/profile", content="{", headers={"Content-Type": "application/json"})
    assert response.json()["message"].startswith("body: ")


def test_unknown_route_has_the_standard_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}
