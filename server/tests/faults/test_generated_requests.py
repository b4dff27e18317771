"""Schemathesis sends valid, invalid and boundary requests to each operation in openapi.json."""

import socket
from dataclasses import replace
from pathlib import Path
from threading import Thread

import httpx2
import hypothesis
import pytest
import schemathesis
import uvicorn
from schemathesis.checks import not_a_server_error

from dev.app import create_dev_services
from ritma.app import create_app
from tests.factories import request_plan
from tests.nutrition.support import NutritionFactory
from tests.support import RecordingJobQueue

CONFIG = {"generation": {"mode": "all", "max-examples": 5, "deterministic": True}}

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[2] / "openapi.json", config=schemathesis.Config.from_dict(CONFIG)
)


@pytest.fixture(scope="module")
def job_queue():
    return RecordingJobQueue()


@pytest.fixture(scope="module")
def client(settings, engine, job_queue):
    """A client of a real HTTP server, so that requests are parsed as they are in production."""
    services = replace(create_dev_services(settings), job_queue=job_queue)
    server = uvicorn.Server(uvicorn.Config(create_app(settings, services), log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with httpx2.Client(base_url=base_url, timeout=60, trust_env=False) as client:
            yield client
        server.should_exit = True
        thread.join()


@pytest.fixture(autouse=True)
def stored_content(database, settings, member):
    """Uses the small ids that generated requests often contain."""
    content = NutritionFactory(database, settings)
    content.default_coach = content.create_coach(id=1)
    class_ids = [content.create_class(id=class_id).id for class_id in range(1, 9)]
    content.create_program([class_ids[:3]], id=1)
    recipe = content.create_recipe([(content.create_ingredient("Rice", id=1), 100, "g")], id=1)
    content.create_meal_plan([(0, "lunch", recipe)], id=1)
    content.create_article(id=1)
    request_plan(member).raise_for_status()


# The examples of one operation share an account, so later ones meet what earlier ones stored.
@schema.parametrize()
@hypothesis.settings(suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_causes_no_server_error(case, client, member):
    case.call_and_validate(
        base_url=str(client.base_url),
        headers={"Authorization": f"Bearer {member.token}"},
        checks=[not_a_server_error],
    )
