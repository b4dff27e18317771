from typing import ClassVar

from ritma.admin.fields import create_image_field, create_text_field
from ritma.admin.forms import PublishableForm
from ritma.admin.views.publishable import PublishableView
from ritma.nutrition.models import ArticleModel


class ArticleForm(PublishableForm):
    title = create_text_field("Title", max_length=120)
    topic = create_text_field("Topic", max_length=40, description="For example, Hydration.")
    author_role = create_text_field(
        "Author’s role", max_length=80, description="For example, Sports nutritionist."
    )
    body = create_text_field(
        "Text",
        max_length=20_000,
        rows=22,
        description="Markdown: ## Heading, **bold**, - list item, [link](https://example.com).",
    )
    new_image_key = create_image_field("Cover", "A wide picture works best.")


class ArticleView(PublishableView[ArticleModel], model=ArticleModel):
    name = "Article"
    icon = "ti ti-article"
    form = ArticleForm
    create_template = edit_template = "forms/article.html"
    column_list = ("topic", "author_role")
    publication_requirements: ClassVar = {"image_key": "Add a cover before publishing."}
