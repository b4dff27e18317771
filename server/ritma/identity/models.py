from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from ritma.accounts.models import UserId
from ritma.core.database import Base, ExpiringModel
from ritma.identity.verifier import Provider


class IdentityModel(Base):
    __tablename__ = "identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(Text, primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Stored only so that account deletion can revoke it.
    apple_refresh_token: Mapped[str | None] = mapped_column(Text)


class NonceModel(ExpiringModel):
    __tablename__ = "sign_in_nonces"

    nonce_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
