import time
from collections.abc import Callable
from typing import TypeVar

Result = TypeVar("Result")

TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_result: Callable[[], Result]) -> Result:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"No truthy result within {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
