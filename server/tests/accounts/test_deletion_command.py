import asyncio
from unittest.mock import create_autospec

from ritma.accounts.deletion_command import delete_account_by_email
from ritma.identity.models import IdentityModel
from ritma.identity.verifier import RefreshTokenClient


def test_command_deletes_the_account(settings, visitor):
    asyncio.run(delete_account_by_email(settings, None, email="Visitor@example.com"))
    assert visitor.get("/sync").status_code == 401


def test_command_revokes_the_apple_token(settings, content, visitor):
    content.save_row(
        IdentityModel(
            provider="apple", subject="1", user_id=visitor.user_id, apple_refresh_token="refresh-1"
        )
    )
    token_client = create_autospec(RefreshTokenClient, instance=True)
    asyncio.run(delete_account_by_email(settings, token_client, email="visitor@example.com"))
    token_client.revoke_token.assert_awaited_once_with("refresh-1")


def test_command_reports_an_unknown_email(settings, database):
    assert asyncio.run(delete_account_by_email(settings, None, email="nobody@example.com")) is False
