from collections.abc import Mapping
from typing import Protocol, runtime_checkable


@runtime_checkable
class PushGateway(Protocol):
    """A push service. Methods are called from several threads, may block, and raise on failure.

    `device_id` is the SHA-256 of the device ID, because the ID itself is a credential.
    """

    def register(self, device_id: str, token: str) -> None: ...

    def unregister(self, device_id: str) -> None: ...

    def send(
        self, token: str, title: str, body: str, data: Mapping[str, str] | None = None
    ) -> None: ...
