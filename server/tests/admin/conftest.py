import pytest
from passlib.hash import argon2

from ritma.editors.models import EditorModel
from ritma.jobs.celery_app import create_celery_app
from ritma.transcoding.tasks import TRANSCODE_TASK
from tests.admin.support import EMAIL, PASSWORD, Editor
from tests.media.support import create_clip
from tests.nutrition.support import NutritionFactory

FAST_PASSWORD_HASH = argon2.using(rounds=1, memory_cost=64, parallelism=1).hash(PASSWORD)


@pytest.fixture
def content(database, settings):
    return NutritionFactory(database, settings)


@pytest.fixture
def editor_account(content):
    return content.save_row(EditorModel(email=EMAIL, password_hash=FAST_PASSWORD_HASH))


@pytest.fixture
def editor(client, editor_account):
    return Editor(client)


@pytest.fixture
def draft_class(content):
    return content.create_class(status="draft", video_key=None, image_key=None, duration_min=0)


@pytest.fixture
def published_class(content):
    return content.create_class(video_key="original")


@pytest.fixture
def rice(content):
    return content.create_ingredient("Rice")


@pytest.fixture
def recipe(content, rice):
    return content.create_recipe([(rice, 200, "g")])


@pytest.fixture(scope="session")
def short_video(tmp_path_factory):
    path = tmp_path_factory.mktemp("clips") / "short.mp4"
    return create_clip(path).read_bytes()


@pytest.fixture(scope="session")
def class_video(tmp_path_factory):
    """A 15-minute video that is cheap to encode."""
    path = tmp_path_factory.mktemp("clips") / "class.mp4"
    return create_clip(path, seconds=900, size="64x36", frame_rate=1, has_audio=False).read_bytes()


@pytest.fixture
def run_video_jobs(settings, job_queue):
    def run_queued_jobs():
        task = create_celery_app(settings).tasks[TRANSCODE_TASK]
        for task_name, arguments in job_queue.jobs:
            if task_name == TRANSCODE_TASK:
                task.apply(kwargs=arguments).get()

    return run_queued_jobs
