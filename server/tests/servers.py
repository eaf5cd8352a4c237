"""Runs the real server on an ephemeral loopback port."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Thread

import uvicorn
from starlette.types import ASGIApp

SERVER_DIRECTORY = Path(__file__).parent.parent
HOST = "127.0.0.1"
STARTUP_TIMEOUT = 60  # Seconds.
POLL_INTERVAL = 0.01  # Seconds.


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen[bytes]


@contextmanager
def run_server_thread(app: ASGIApp) -> Iterator[str]:
    """Serve `app` from a thread of this process, and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, host=HOST, port=0, log_config=None))
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    try:
        _wait_for_startup(lambda: server.started, thread.is_alive)
        _, port = server.servers[0].sockets[0].getsockname()
        yield f"http://{HOST}:{port}"
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def run_server_process(
    environment: Mapping[str, str], app_factory: str = "supperday.main:create_app"
) -> Iterator[ServerProcess]:
    """Run uvicorn in a subprocess whose only `SUPPERDAY_` variables are those in `environment`."""
    port = _find_free_port()
    command = [sys.executable, "-m", "uvicorn", app_factory, "--factory", "--log-level=warning"]
    inherited_environment = {
        name: value for name, value in os.environ.items() if not name.startswith("SUPPERDAY_")
    }
    with subprocess.Popen(
        [*command, f"--host={HOST}", f"--port={port}"],
        cwd=SERVER_DIRECTORY,
        env={**inherited_environment, **environment},
    ) as process:
        try:
            _wait_for_startup(lambda: _is_listening(port), lambda: process.poll() is None)
            yield ServerProcess(f"http://{HOST}:{port}", process)
        finally:
            process.kill()


def _find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def _is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def _wait_for_startup(has_started: Callable[[], bool], is_running: Callable[[], bool]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT
    while not has_started():
        if not is_running():
            raise RuntimeError("server exited during startup")
        if time.monotonic() > deadline:
            raise TimeoutError(f"server did not start within STARTUP_TIMEOUT={STARTUP_TIMEOUT} s")
        time.sleep(POLL_INTERVAL)
