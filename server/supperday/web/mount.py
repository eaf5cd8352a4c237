from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

STATIC_DIRECTORY = Path(__file__).parent / "static"


def mount_web_page(api: FastAPI) -> None:
    api.mount("/static", StaticFiles(directory=STATIC_DIRECTORY, check_dir=False))
