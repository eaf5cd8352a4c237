from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from supperday.dependencies import SessionFactory
from supperday.models import Event
from supperday.schemas import OutputSchema

router = APIRouter()


class Health(OutputSchema):
    status: Literal["ok"]


@router.get("/health", operation_id="getHealth")
def get_health(session_factory: SessionFactory) -> Health:
    with session_factory() as session:
        session.execute(select(Event.id).limit(1))
    return Health(status="ok")
