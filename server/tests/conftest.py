import os
from dataclasses import replace

import pytest
from alembic import command
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from dev.app import create_dev_services
from dev.database import create_alembic_config, create_database, drop_database
from dev.settings import DevSettings
from ritma.app import create_app
from ritma.models import metadata
from tests.factories import ContentFactory
from tests.support import Account, RecordingJobQueue

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    return DevSettings(
        database_name=f"ritma_test_{os.getpid()}",
        media_directory=tmp_path_factory.mktemp("media"),
        app_url="ritma://",
        apple_team_id="TEAM123456",
        android_certificate_fingerprint="AA:BB",
        email_links_per_ip_per_hour=30,
    )


@pytest.fixture(scope="session")
def engine(settings):
    create_database(settings.database_url, drop_existing=True)
    command.upgrade(create_alembic_config(settings.database_url), "head")
    engine = create_engine(settings.database_url, isolation_level="AUTOCOMMIT")
    yield engine
    engine.dispose()
    drop_database(settings.database_url)


@pytest.fixture
def database(engine):
    """An autocommit session on empty tables."""
    with Session(engine, expire_on_commit=False) as session:
        for table in reversed(metadata.sorted_tables):
            session.execute(table.delete())
        yield session


@pytest.fixture
def content(database):
    return ContentFactory(database)


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
def services(settings, job_queue):
    """Override this fixture in a test module to replace a service."""
    return replace(create_dev_services(settings), job_queue=job_queue)


@pytest.fixture
def client(settings, services, database):
    with TestClient(create_app(settings, services)) as client:
        yield client


@pytest.fixture
def sign_in(client, job_queue):
    """Return a function that signs an address in by email link."""

    def sign_in_by_email(email):
        client.post("/auth/email-link", json={"email": email})
        body = {"token": job_queue.get_latest_link_token()}
        return Account(client, client.post("/auth/email-link/verify", json=body).json())

    return sign_in_by_email


@pytest.fixture
def visitor(sign_in):
    return sign_in("visitor@example.com")


@pytest.fixture
def member(sign_in):
    account = sign_in("member@example.com")
    account.set_entitlement("active")
    return account


@pytest.fixture
def phone(sign_in):
    return sign_in("hannah@example.com")


@pytest.fixture
def tablet(sign_in):
    """A second device of the account that `phone` is signed in to."""
    return sign_in("hannah@example.com")
