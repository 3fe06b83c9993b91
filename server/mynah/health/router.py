from fastapi import APIRouter

from mynah.database import SessionDependency
from mynah.health import service
from mynah.health.schemas import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: SessionDependency) -> HealthResponse:
    """Succeeds when this replica can query the database."""
    await service.check_database(session)
    return HealthResponse(status="ok")
