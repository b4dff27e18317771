"""Manages back-office editors: `python -m ritma.editors {create,reset-password,delete} EMAIL`."""

import argparse
import asyncio
import sys
from getpass import getpass

from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from ritma.core.database import check_database_or_exit
from ritma.editors.service import EditorError, create_editor, delete_editor, reset_password
from ritma.settings import DatabaseSettings

CONFIRMATIONS = {
    "create": "Created the editor {email}.",
    "reset-password": "Changed the password of {email}.",
    "delete": "Deleted the editor {email}.",
}


def read_password() -> str:
    """Prompt twice on a terminal, or else read one line from standard input."""
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    password = getpass("Password: ")
    if password != getpass("Repeat the password: "):
        raise EditorError("The passwords differ.")
    return password


async def run_command(database_url: str, command: str, email: str) -> None:
    engine = create_async_engine(database_url, poolclass=NullPool, hide_parameters=True)
    async with AsyncSession(engine) as database, database.begin():
        if command == "create":
            await create_editor(database, email=email, password=read_password())
        elif command == "reset-password":
            await reset_password(database, email=email, password=read_password())
        else:
            await delete_editor(database, email=email)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m ritma.editors")
    parser.add_argument("command", choices=list(CONFIRMATIONS))
    parser.add_argument("email")
    arguments = parser.parse_args()
    database_url = DatabaseSettings.load_or_exit().database_url
    check_database_or_exit(database_url)
    try:
        asyncio.run(run_command(database_url, arguments.command, arguments.email))
    except EditorError as error:
        raise SystemExit(str(error)) from None
    print(CONFIRMATIONS[arguments.command].format(email=arguments.email))


if __name__ == "__main__":
    main()
