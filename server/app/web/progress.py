"""Turns the summary record, which is untrusted client data, into the progress page's values."""

import datetime as dt
from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationError

from app.core.database import SessionFactory
from app.models import Record
from app.schemas import Schema

SUMMARY_KEY = ("summary", "summary")
CALENDAR_WEEKS = 17

HeatLevel = Literal["none", "partial", "met", "doubled"]
Count = Annotated[int, Field(ge=0, le=1_000_000_000)]
PositiveCount = Annotated[Count, Field(ge=1)]


class Summary(Schema):
    date: Annotated[dt.date, Field(ge=dt.date(1970, 1, 1), le=dt.date(9999, 1, 1))]
    streak: Count
    level: Literal["A1", "A2", "B1", "B2", "C1", "C2"] | None
    lesson_count: Count
    total_lesson_count: PositiveCount
    word_count: Count
    total_xp: Count
    xp_goal: PositiveCount
    xp_by_date: dict[dt.date, Count]
    # Only the days whose goal was not `xp_goal`.
    goal_by_date: dict[dt.date, PositiveCount] = Field(default_factory=dict)


@dataclass(frozen=True)
class CalendarDay:
    date: dt.date
    xp: int
    heat_level: HeatLevel


def load_summary(*, sessions: SessionFactory, user_id: UUID) -> Summary | None:
    """Return None if the user has no summary record or it is invalid."""
    with sessions() as session:
        record = session.get(Record, (user_id, *SUMMARY_KEY))
    try:
        return Summary.model_validate(record.data) if record else None
    except ValidationError:
        return None


def get_heat_level(xp: int, xp_goal: int) -> HeatLevel:
    if xp >= 2 * xp_goal:
        return "doubled"
    if xp >= xp_goal:
        return "met"
    return "partial" if xp > 0 else "none"


def build_calendar(summary: Summary) -> list[CalendarDay]:
    """Return each day from the Monday of the first calendar week to `summary.date`."""
    day_count = (CALENDAR_WEEKS - 1) * 7 + summary.date.isoweekday()
    days = []
    for offset in reversed(range(day_count)):
        date = summary.date - dt.timedelta(days=offset)
        xp = summary.xp_by_date.get(date, 0)
        xp_goal = summary.goal_by_date.get(date, summary.xp_goal)
        days.append(CalendarDay(date, xp, get_heat_level(xp, xp_goal)))
    return days
