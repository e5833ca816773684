"""Runs the production entry on loopback, for tests and benchmarks."""

import os
import secrets
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import httpx

from tools.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60
UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "app.main:app", "--log-level=warning"]


@contextmanager
def run_worker(*, database_url: str, **environment: str) -> Iterator[str]:
    """Start one uvicorn process with the extra `environment` variables, and yield its base URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # uvicorn treats --fd as a Unix socket and does not set this. Connections inherit it.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [*UVICORN_COMMAND, f"--fd={listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env={
                **os.environ,
                "DATABASE_URL": database_url,
                "JWT_SECRET": secrets.token_hex(32),
                **environment,
            },
            pass_fds=[listener.fileno()],
        )
    try:
        # The socket is already listening, so this request blocks until the worker is ready.
        httpx.get(f"{base_url}/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield base_url
    finally:
        process.terminate()
        process.wait()
