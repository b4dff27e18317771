import pytest


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_heading"),
    [
        ("", "fr-FR", "Delete your Ritma account"),
        ("", "es-ES,es;q=0.9", "Elimina tu cuenta de Ritma"),
        ("?language=en", "es-ES", "Delete your Ritma account"),
        ("?language=es", "en-GB", "Elimina tu cuenta de Ritma"),
    ],
)
def test_page_uses_the_requested_language(client, query, accept_language, expected_heading):
    response = client.get(f"/delete-account{query}", headers={"Accept-Language": accept_language})
    assert f"<h1>{expected_heading}</h1>" in response.text


def test_page_links_to_the_contact_address(client):
    assert 'href="mailto:hello@ritma.example?' in client.get("/delete-account").text
