from fastapi import APIRouter

from app.dependencies import BearerClaims, Context
from app.schemas import SyncRequest, SyncResponse
from app.services import sync

router = APIRouter()


@router.post("/sync")
def sync_records(body: SyncRequest, context: Context, claims: BearerClaims) -> SyncResponse:
    """Upload `records` and download changes after `since`. Repeat while `hasMore` is true."""
    return sync.sync_records(sessions=context.sessions, claims=claims, request=body)
