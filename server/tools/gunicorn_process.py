"""The production server as a child process."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import closing, contextmanager
from dataclasses import dataclass
from http.client import HTTPConnection
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
REQUEST_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class GunicornProcess:
    pid: int
    port: int

    def connect(self) -> closing[HTTPConnection]:
        return closing(HTTPConnection("127.0.0.1", self.port, timeout=REQUEST_TIMEOUT_SECONDS))


@contextmanager
def run_gunicorn(environment: Mapping[str, str], log_path: Path) -> Iterator[GunicornProcess]:
    """Run gunicorn with gunicorn.conf.py on a free port, and write its output to `log_path`.

    The socket listens before gunicorn starts, so the first request waits for a worker.
    """
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("wb") as log_file:
        # Gunicorn disables Nagle's algorithm only on the sockets that it binds itself.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        port = listener.getsockname()[1]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    with process:
        try:
            yield GunicornProcess(process.pid, port)
        finally:
            process.terminate()
