"""A private PostgreSQL cluster that tests can crash. It listens only on its own Unix socket."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


def find_pg_ctl() -> str:
    """Debian does not put the server's programs on PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob("*/bin/pg_ctl"))
    return shutil.which("pg_ctl") or str(debian_paths[-1])


class Cluster:
    def __init__(self, directory: str) -> None:
        self.directory = directory
        self.database_url = f"postgresql://adim@/adim?host={directory}&port=5432"

    def run_pg_ctl(self, *arguments: str) -> None:
        command = [find_pg_ctl(), "--silent", f"--pgdata={self.directory}/data", *arguments]
        subprocess.run(command, check=True, cwd=self.directory, user=CLUSTER_USER)

    def start(self) -> None:
        options = f"-h '' -p 5432 -k {self.directory}"
        self.run_pg_ctl("start", f"--log={self.directory}/log", f"--options={options}")

    def crash(self) -> None:
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.run_pg_ctl("stop", "--mode=immediate")


@contextmanager
def run_cluster() -> Iterator[Cluster]:
    with TemporaryDirectory(prefix="adim-") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(directory)
        cluster.run_pg_ctl("initdb", "--options=-U adim -A trust -E UTF8 --no-locale --no-sync")
        cluster.start()
        try:
            yield cluster
        finally:
            if Path(directory, "data/postmaster.pid").exists():
                cluster.crash()
