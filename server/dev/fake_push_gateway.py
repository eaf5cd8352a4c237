import threading
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass

WAIT_TIMEOUT = 10  # Seconds.


@dataclass(frozen=True)
class SentMessage:
    token: str
    title: str
    body: str
    data: Mapping[str, str] | None


class FakePushGateway:
    """A PushGateway that records calls in memory and delivers nothing."""

    def __init__(self) -> None:
        self.tokens_by_device_id: dict[str, str] = {}
        self.messages: list[SentMessage] = []
        # Every call that involves one of these tokens raises ConnectionError.
        self.failing_tokens: set[str] = set()
        self._is_delaying = False
        self._condition = threading.Condition()

    def register(self, device_id: str, token: str) -> None:
        self._require_working_token(token)
        self.tokens_by_device_id[device_id] = token

    def unregister(self, device_id: str) -> None:
        self._require_working_token(self.tokens_by_device_id.get(device_id))
        self.tokens_by_device_id.pop(device_id, None)

    def send(
        self, token: str, title: str, body: str, data: Mapping[str, str] | None = None
    ) -> None:
        with self._condition:
            self._condition.wait_for(lambda: not self._is_delaying, WAIT_TIMEOUT)
            self._require_working_token(token)
            self.messages.append(SentMessage(token, title, body, data))
            self._condition.notify_all()

    @contextmanager
    def delay_messages(self) -> Iterator[None]:
        """Block each `send` until the `with` block ends, or for WAIT_TIMEOUT."""
        self._is_delaying = True
        try:
            yield
        finally:
            with self._condition:
                self._is_delaying = False
                self._condition.notify_all()

    def wait_for_message(self) -> SentMessage:
        """Return the first message, as soon as there is one."""
        with self._condition:
            if not self._condition.wait_for(lambda: self.messages, WAIT_TIMEOUT):
                raise TimeoutError(f"no message was sent within WAIT_TIMEOUT={WAIT_TIMEOUT} s")
            return self.messages[0]

    def _require_working_token(self, token: str | None) -> None:
        if token in self.failing_tokens:
            raise ConnectionError(f"token={token!r} is in failing_tokens")
