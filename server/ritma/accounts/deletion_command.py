"""Fulfils an emailed deletion request: `python -m ritma.accounts.deletion_command <email>`."""

import argparse
import asyncio

import httpx2
from sqlalchemy import NullPool, select
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine

from ritma.accounts.deletion import delete_user
from ritma.accounts.models import UserModel
from ritma.core.database import check_database_or_exit
from ritma.identity.providers import create_apple_token_client
from ritma.identity.service import load_apple_refresh_tokens
from ritma.identity.verifier import RefreshTokenClient
from ritma.settings import Settings


async def delete_account_by_email(
    settings: Settings, apple_token_client: RefreshTokenClient | None, *, email: str
) -> bool:
    """Delete the account and revoke its Apple tokens. Return False if no account has `email`."""
    engine = create_async_engine(settings.database_url, poolclass=NullPool)
    async with async_sessionmaker(engine).begin() as database:
        user_id = await database.scalar(
            select(UserModel.id).where(UserModel.email == email.lower())
        )
        if user_id is None:
            return False
        refresh_tokens = await load_apple_refresh_tokens(database, user_id)
        await delete_user(database, user_id)
    if apple_token_client is not None:
        for refresh_token in refresh_tokens:
            await apple_token_client.revoke_token(refresh_token)
    return True


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m ritma.accounts.deletion_command")
    parser.add_argument("email")
    email = parser.parse_args().email
    settings = Settings.load_or_exit()
    check_database_or_exit(settings.database_url)
    apple_token_client = create_apple_token_client(settings, httpx2.AsyncClient())
    if not asyncio.run(delete_account_by_email(settings, apple_token_client, email=email)):
        raise SystemExit(f"No account has the email {email}.")
    print(f"Deleted the account of {email}.")


if __name__ == "__main__":
    main()
