"""Development entry point: `python -m dev {prepare,reset,api,worker}`."""

import argparse

import uvicorn

from dev.database import prepare_database
from dev.settings import DevSettings
from ritma.jobs.celery_app import QUEUE_NAMES, create_celery_app


def run_api(settings: DevSettings) -> None:
    uvicorn.run(
        "dev.app:create_app_from_environment",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        reload=settings.api_reload,
        reload_dirs=["ritma", "dev"] if settings.api_reload else None,
        access_log=False,
        timeout_graceful_shutdown=1,
    )


def run_worker(settings: DevSettings) -> None:
    schedule_path = settings.media_directory.parent / f"beat-schedule-{settings.api_port}"
    # Threads let sign-in mail go out while a video is transcoded.
    pool_options = ["--pool=threads", "--concurrency=4", f"--queues={','.join(QUEUE_NAMES)}"]
    create_celery_app(settings).worker_main(
        ["--quiet", "worker", "--beat", f"--schedule={schedule_path}", *pool_options]
    )


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("command", choices=["prepare", "reset", "api", "worker"])
    command = parser.parse_args().command
    settings = DevSettings.load_or_exit()
    if command == "api":
        run_api(settings)
    elif command == "worker":
        run_worker(settings)
    else:
        prepare_database(settings, drop_existing=command == "reset")


if __name__ == "__main__":
    main()
