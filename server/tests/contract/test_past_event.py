import pytest

from tests.contract.errors import get_error
from tests.contract.operations import WRITE_OPERATIONS, call_operation
from tests.factories import confirm_event

AFTER_END_DATE = "2027-06-13T12:00:00Z"
ALWAYS_ALLOWED_OPERATIONS = ["deleteEvent", "deleteResponse"]


@pytest.mark.parametrize("operation", sorted({*WRITE_OPERATIONS} - {*ALWAYS_ALLOWED_OPERATIONS}))
def test_write_returns_409_when_open_event_is_past(client, clock, scenario, operation):
    clock.set_time(AFTER_END_DATE)

    assert get_error(call_operation(client, scenario, operation)) == (409, "event_past")


@pytest.mark.parametrize("operation", ALWAYS_ALLOWED_OPERATIONS)
def test_delete_returns_204_when_open_event_is_past(client, clock, scenario, operation):
    clock.set_time(AFTER_END_DATE)

    assert call_operation(client, scenario, operation).status_code == 204


@pytest.mark.parametrize("operation", sorted({*WRITE_OPERATIONS} - {"saveResponse"}))
def test_write_succeeds_when_confirmed_event_is_past(client, clock, scenario, operation):
    confirm_event(client, scenario.event)
    clock.set_time(AFTER_END_DATE)

    assert call_operation(client, scenario, operation).is_success
