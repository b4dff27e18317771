def test_visitor_can_read_an_article(visitor, content):
    article = content.create_article(body="## Water")
    assert visitor.get(f"/articles/{article.id}").json()["body"] == "## Water"


def test_reading_time_rounds_up(visitor, content):
    content.create_article(body="word " * 450)
    assert visitor.get("/articles").json()["items"][0]["readingMin"] == 3


def test_draft_article_is_not_listed(visitor, content):
    content.create_article(status="draft")
    assert visitor.get("/articles").json()["items"] == []


def test_draft_article_is_not_found(visitor, content):
    article = content.create_article(status="draft")
    assert visitor.get(f"/articles/{article.id}").json()["code"] == "article_not_found"
