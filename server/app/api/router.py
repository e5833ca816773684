"""The JSON API."""

from fastapi import APIRouter

from app.api.routes import auth, health, live, profile, sync
from app.schemas import ErrorResponse

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "An error for the learner"}},
    generate_unique_id_function=lambda route: route.name,
)
for module in (auth, sync, live, profile, health):
    api_router.include_router(module.router)
