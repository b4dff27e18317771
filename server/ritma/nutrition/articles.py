from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.errors import NotFoundError
from ritma.core.pagination import PageQuery, fetch_offset_page
from ritma.core.rows import RowSelect
from ritma.media.images import select_image_url
from ritma.nutrition.models import ArticleModel
from ritma.nutrition.schemas import Article, ArticlePage

WORDS_PER_MINUTE = 200


def select_summaries(base_url: str) -> RowSelect:
    word_count = func.cardinality(func.regexp_split_to_array(ArticleModel.body, r"\s+"))
    return select(
        ArticleModel.id,
        ArticleModel.title,
        ArticleModel.topic,
        ArticleModel.author_role,
        ArticleModel.published_at,
        func.ceil(word_count / WORDS_PER_MINUTE).label("reading_min"),
        select_image_url(base_url, ArticleModel.image_key, "large").label("cover_url"),
        select_image_url(base_url, ArticleModel.image_key, "small").label("thumbnail_url"),
    )


async def load_article_page(
    database: AsyncSession, *, base_url: str, query: PageQuery
) -> ArticlePage:
    statement = (
        select_summaries(base_url)
        .where(ArticleModel.is_listed())
        .order_by(ArticleModel.published_at.desc(), ArticleModel.id.desc())
    )
    return ArticlePage.model_validate(await fetch_offset_page(database, statement, query))


async def load_article(database: AsyncSession, *, base_url: str, article_id: int) -> Article:
    result = await database.execute(
        select_summaries(base_url)
        .add_columns(ArticleModel.body)
        .where(ArticleModel.id == article_id, ArticleModel.is_released())
    )
    row = result.first()
    if row is None:
        raise NotFoundError("article_not_found", "That tip is no longer available.")
    return Article.model_validate(row._asdict())
