from fastapi import APIRouter, BackgroundTasks

from app.dependencies import BearerClaims, Context
from app.services import accounts
from app.services.mail import build_deletion_mail

router = APIRouter()


@router.delete("/profile", status_code=204)
def delete_profile(context: Context, claims: BearerClaims, tasks: BackgroundTasks) -> None:
    """Delete the profile and all of its records."""
    email = accounts.delete_user(sessions=context.sessions, claims=claims)
    tasks.add_task(context.mailer.send, build_deletion_mail(email=email))
