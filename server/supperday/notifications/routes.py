from fastapi import APIRouter

from supperday.dependencies import (
    AppSettings,
    BearerToken,
    CurrentTime,
    Dispatcher,
    SessionFactory,
)
from supperday.notifications import devices
from supperday.notifications.schemas import DeviceRegistration, PushStatus
from supperday.tokens import hash_token

router = APIRouter()


@router.put("/devices/me", operation_id="registerDevice")
def register_device(
    body: DeviceRegistration,
    token: BearerToken,
    session_factory: SessionFactory,
    now: CurrentTime,
    dispatcher: Dispatcher,
    settings: AppSettings,
) -> PushStatus:
    """Create or replace this device's registration. The token is the device ID."""
    id_hash = hash_token(token)
    if body.push_token is None or not dispatcher.register_device(id_hash, body.push_token):
        # The device now notifies itself, so the server keeps nothing about it.
        devices.unregister_device(session_factory, dispatcher, id_hash)
        return PushStatus(push_enabled=False)

    with session_factory.begin() as session:
        devices.save_device(session, id_hash, body, now)
        replaced_id_hashes = devices.delete_replaced_devices(session, id_hash, body.push_token)
    for replaced_id_hash in replaced_id_hashes:
        dispatcher.unregister_device(replaced_id_hash)
    # A gateway that the settings do not name is a fake, which delivers nothing.
    return PushStatus(push_enabled=settings.push_gateway is not None)


@router.delete("/devices/me", operation_id="unregisterDevice", status_code=204)
def unregister_device(
    token: BearerToken, session_factory: SessionFactory, dispatcher: Dispatcher
) -> None:
    """Delete this device's registration, if it has one. The token is the device ID."""
    devices.unregister_device(session_factory, dispatcher, hash_token(token))
