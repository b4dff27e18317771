import pytest


def request_sign_in(client, provider, id_token):
    body = {"idToken": id_token} | client.post("/auth/nonce").json()
    return client.post(f"/auth/{provider}", json=body)


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_fake_token_signs_in_to_the_account_with_its_email(client, visitor, provider):
    response = request_sign_in(client, provider, "fake:Visitor@example.com")
    assert response.json()["userId"] == visitor.user_id


@pytest.mark.parametrize("id_token", ["visitor@example.com", "fake:visitor"])
def test_malformed_fake_token_is_refused(client, id_token):
    assert request_sign_in(client, "google", id_token).status_code == 400
