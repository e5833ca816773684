from concurrent.futures import ThreadPoolExecutor
from threading import Event

import httpx

from tests.support.cluster import run_cluster
from tests.support.device import Device, build_record, log_in, sign_up
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tools.databases import prepare_database
from tools.workers import run_worker

BATCH_SIZE = 20


def test_database_crash_loses_no_acknowledged_record():
    acknowledged_ids: list[str] = []
    error_codes: list[int] = []
    stop_event = Event()

    def upload_until_stopped(device: Device, prefix: int) -> None:
        """Failed batches are not retried, so that a retry cannot hide a lost write."""
        batch_index = 0
        while not stop_event.is_set():
            batch_index += 1
            record_ids = [f"{prefix}:{batch_index}:{index}" for index in range(BATCH_SIZE)]
            response = device.post_sync(*map(build_record, record_ids))
            if response.is_success:
                acknowledged_ids.extend(record_ids)
                device.since = response.json()["lastSyncAt"]
            else:
                error_codes.append(response.status_code)
                stop_event.wait(0.1)

    def wait_for_more_batches() -> None:
        expected_count = len(acknowledged_ids) + 10 * BATCH_SIZE
        wait_until(lambda: len(acknowledged_ids) >= expected_count)

    with run_cluster() as cluster:
        prepare_database(cluster.database_url)
        with (
            run_worker(database_url=cluster.database_url) as base_url,
            httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS) as client,
            ThreadPoolExecutor() as executor,
        ):
            reader = sign_up(client)
            writers = [log_in(client, reader.email) for _ in range(3)]
            results = executor.map(upload_until_stopped, writers, range(len(writers)))
            try:
                wait_for_more_batches()
                reader.sync()
                cluster.crash()
                assert client.get("/health").status_code == 503
                wait_until(lambda: error_codes)
                cluster.start()
                wait_for_more_batches()
            finally:
                stop_event.set()
            list(results)
            downloads = log_in(client, reader.email).download_all()
            assert reader.download_all() == downloads

    assert set(error_codes) == {503}
    assert downloads.keys() >= set(acknowledged_ids)
    assert len(downloads) % BATCH_SIZE == 0, "A batch was stored partially"
