from io import StringIO

import pytest
from alembic import command

from dev.database import create_alembic_config
from ritma.core.database import check_database_or_exit
from ritma.settings import DatabaseSettings, Settings
from tests.support import find_free_port


def test_migrations_match_the_models(settings, engine):
    config = create_alembic_config(settings.database_url)
    config.stdout = output = StringIO()
    command.check(config)
    assert "No new upgrade operations" in output.getvalue()


@pytest.mark.parametrize("scheme", ["postgres", "postgresql"])
def test_database_url_takes_the_usual_spelling(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://localhost/ritma")
    assert settings.database_url == "postgresql+psycopg://localhost/ritma"


def test_missing_secret_exits_with_one_line_that_names_it(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("SECRET_KEY", raising=False)
    with pytest.raises(SystemExit, match=r"^Set .*SECRET_KEY.*$"):
        Settings.load_or_exit()


def test_unreachable_database_exits_with_one_line_and_no_password():
    with pytest.raises(SystemExit, match=r"^Cannot connect to postgresql://ritma:\*\*\*@.*$"):
        check_database_or_exit(f"postgresql+psycopg://ritma:secret@127.0.0.1:{find_free_port()}/x")
