def test_fallback_page_links_to_the_app(client):
    assert 'href="ritma://sign-in?token=abc"' in client.get("/sign-in?token=abc").text


def test_fallback_page_escapes_the_token(client):
    assert "<script>" not in client.get("/sign-in", params={"token": '"><script>'}).text


def test_apple_site_association_names_the_app(client):
    association = client.get("/.well-known/apple-app-site-association").json()
    assert association["applinks"]["details"][0]["appIDs"] == ["TEAM123456.app.ritma"]


def test_android_asset_links_name_the_certificate(client):
    [statement] = client.get("/.well-known/assetlinks.json").json()
    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
