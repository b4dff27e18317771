import os
import subprocess
import sys
from pathlib import Path

import pytest
from sqlalchemy import select

from ritma.editors.models import EditorModel
from tests.admin.support import EMAIL, PASSWORD, is_signed_in, submit_login

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
def run_command(settings, database):
    def run_editors_command(command, password=PASSWORD):
        return subprocess.run(
            [sys.executable, "-m", "ritma.editors", command, EMAIL],
            input=f"{password}\n",
            env=os.environ | {"DATABASE_URL": settings.database_url},
            cwd=SERVER_DIRECTORY,
            capture_output=True,
            text=True,
        )

    return run_editors_command


def test_created_editor_can_sign_in(client, run_command):
    run_command("create").check_returncode()
    submit_login(client)
    assert is_signed_in(client)


def test_create_command_stores_an_argon2_hash(database, run_command):
    run_command("create").check_returncode()
    assert database.scalar(select(EditorModel.password_hash)).startswith("$argon2id$")


def test_create_command_refuses_a_short_password(run_command):
    assert run_command("create", "short").stderr == "The password must have 12 to 256 characters.\n"


def test_create_command_refuses_an_existing_address(editor_account, run_command):
    assert "already exists" in run_command("create").stderr


@pytest.mark.parametrize("command", ["reset-password", "delete"])
def test_command_signs_the_editor_out(client, editor, run_command, command):
    run_command(command).check_returncode()
    assert not is_signed_in(client)
