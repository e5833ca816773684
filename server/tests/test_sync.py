from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlalchemy import text, update

from app.core import limits
from app.models import User
from tests.support.device import build_record, log_in, sign_up


def test_second_device_downloads_each_change_once(device, second_device):
    record = build_record("a", data={"text": "ığüşöç 🙂", "items": [1, 2.5, None, {"b": True}]})
    assert device.sync(record)["records"] == []
    assert second_device.sync()["records"] == [record]
    assert second_device.sync()["records"] == []


def test_newer_upload_replaces_stored_record(device, second_device):
    device.sync(build_record("a", 1))
    assert second_device.sync(build_record("a", 2))["records"] == []
    assert device.sync()["records"] == [build_record("a", 2)]


@pytest.mark.parametrize("revision", [4, 5])
def test_losing_or_tied_upload_gets_stored_record(device, revision):
    stored_record = build_record("a", 5)
    device.sync(stored_record)
    assert device.sync(build_record("a", revision, data={"b": 1}))["records"] == [stored_record]


def test_newest_duplicate_in_batch_wins_and_is_returned(device):
    body = device.sync(build_record("a", 1), build_record("a", 3), build_record("a", 2))
    assert body["records"] == [build_record("a", 3)]


def test_same_id_in_different_types_does_not_conflict(device, second_device):
    device.sync(build_record("a"), build_record("a", type="counters"))
    assert len(second_device.sync()["records"]) == 2


@pytest.mark.parametrize("updated_at", ["1970-01-01T00:00:00.000Z", "9999-01-01T00:00:00.000Z"])
def test_download_is_independent_of_updated_at(device, second_device, updated_at):
    second_device.sync()
    record = build_record("a", updatedAt=updated_at)
    device.sync(record)
    assert second_device.sync()["records"] == [record]


def test_server_timestamp_increases_when_clock_goes_back(engine, device):
    with engine.begin() as connection:
        statement = update(User).filter_by(id=device.user_id)
        connection.execute(statement.values(last_sync_at=text("'2999-01-01T00:00:00Z'")))
    assert device.sync()["lastSyncAt"] == "2999-01-01T00:00:00.001Z"


def test_future_since_restarts_download(device):
    device.sync(build_record("a"))
    assert replace(device, since="2999-01-01T00:00:00.000Z").sync()["records"] != []


def test_pages_end_on_whole_server_timestamps(device, second_device):
    batch_size = limits.PAGE_RECORDS * 3 // 5
    for batch_index in range(4):
        device.sync(*(build_record(f"{batch_index}:{index}") for index in range(batch_size)))

    first_page = second_device.sync(build_record("own"))
    assert (len(first_page["records"]), first_page["hasMore"]) == (batch_size * 2, True)
    device.sync(build_record("0:0", 1), build_record("3:0", 1))
    downloads = second_device.download_all()
    assert len(downloads) == batch_size * 4 + 1
    assert downloads["0:0"]["data"] == downloads["3:0"]["data"] == {"revision": 1}


def test_full_last_page_has_no_more(device, second_device):
    device.sync(*(build_record(str(index)) for index in range(limits.PAGE_RECORDS)))
    assert second_device.sync()["hasMore"] is False


def test_users_cannot_read_or_change_each_others_records(client, device):
    record = build_record("a", 1)
    device.sync(record)
    other_user_device = sign_up(client)

    assert other_user_device.sync(build_record("a", 0))["records"] == []
    other_user_device.sync(build_record("a", 9, userId=device.user_id, user_id=device.user_id))
    client.delete("/profile", headers=other_user_device.headers)
    assert replace(device, since=None).sync()["records"] == [record]


def test_four_concurrent_devices_miss_no_record(client, second_client, device):
    devices = [log_in(item, device.email) for item in (client, second_client) * 2]
    sync_count = 30

    def upload_records(device_index: int) -> set[str]:
        uploaded_ids = set()
        for revision in range(sync_count):
            # Uneven batches make transactions finish in a different order than they start.
            batch_size = 1 + (revision + device_index) % 3 * 40
            record_ids = [f"{device_index}:{revision}:{index}" for index in range(batch_size)]
            shared_record = build_record("shared", revision * len(devices) + device_index)
            devices[device_index].sync(shared_record, *map(build_record, record_ids))
            uploaded_ids.update(record_ids)
        return uploaded_ids

    with ThreadPoolExecutor(len(devices)) as executor:
        ids_by_device = list(executor.map(upload_records, range(len(devices))))

    expected_ids = set().union(*ids_by_device, {"shared"})
    for item, uploaded_ids in zip(devices, ids_by_device, strict=True):
        assert item.download_all().keys() | uploaded_ids == expected_ids
    assert device.download_all()["shared"]["data"] == {"revision": sync_count * len(devices) - 1}
