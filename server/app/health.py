from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel

router = APIRouter()


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    """Liveness only: a database or AI provider outage leaves the other feature in service."""
    return Health(status="ok")
