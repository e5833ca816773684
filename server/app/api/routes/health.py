from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import Context
from app.schemas import HealthResponse

router = APIRouter()


@router.get("/health")
def check_health(context: Context) -> HealthResponse:
    """Responds 503 if the database is unreachable."""
    with context.sessions() as session:
        session.execute(select(1))
    return HealthResponse(status="ok")
