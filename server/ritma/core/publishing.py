"""The visibility rule for all editorial content."""

from datetime import UTC, datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, and_, func
from sqlalchemy.orm import Mapped, mapped_column

from ritma.core.database import Base


class PublicationStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"
    RETIRED = "retired"


class PublishableModel(Base):
    __abstract__ = True

    id: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)
    status: Mapped[PublicationStatus] = mapped_column(default=PublicationStatus.DRAFT)
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def effective_status(self) -> PublicationStatus:
        """`status`, except that scheduled content is published from `published_at` on."""
        if self.status == PublicationStatus.SCHEDULED and self.published_at <= datetime.now(UTC):
            return PublicationStatus.PUBLISHED
        return self.status

    @classmethod
    def has_effective_status(cls, status: PublicationStatus) -> ColumnElement[bool]:
        if status == PublicationStatus.PUBLISHED:
            return cls.is_listed()
        return and_(cls.status == status, ~cls.is_listed())

    @classmethod
    def is_released(cls) -> ColumnElement[bool]:
        """Condition for opening by id. It includes retired rows, which plans and logs refer to."""
        return and_(cls.status != PublicationStatus.DRAFT, cls.published_at <= func.now())

    @classmethod
    def is_listed(cls) -> ColumnElement[bool]:
        """Condition for lists, search results and new plans."""
        return and_(cls.is_released(), cls.status != PublicationStatus.RETIRED)

    @classmethod
    def is_upcoming(cls) -> ColumnElement[bool]:
        """Condition for rows that will be listed from `published_at` on, which is in the future."""
        return and_(
            cls.status != PublicationStatus.DRAFT,
            cls.status != PublicationStatus.RETIRED,
            cls.published_at > func.now(),
        )
