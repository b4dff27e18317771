from collections import Counter
from typing import ClassVar

from sqladmin import ModelValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import Form, SelectField

from ritma.admin.fields import CHOICE_REQUIRED, RowListField, create_image_field
from ritma.admin.forms import WorkoutForm
from ritma.admin.lookups import LookupField
from ritma.admin.views.base import FormValues
from ritma.admin.views.publishable import PublishableView
from ritma.catalogue.models import (
    MAX_PROGRAM_WEEKS,
    MAX_SESSIONS_PER_WEEK,
    ProgramModel,
    ProgramSessionModel,
)

WEEK_CHOICES = [(week, f"Week {week}") for week in range(1, MAX_PROGRAM_WEEKS + 1)]


class SessionForm(Form):
    week = SelectField("Week", choices=WEEK_CHOICES, coerce=int, render_kw={"data-inherit": True})
    class_id = LookupField("Class", kind="classes", validators=[CHOICE_REQUIRED])


class ProgramForm(WorkoutForm):
    sessions = RowListField("Sessions", row_form=SessionForm)
    new_image_key = create_image_field("Cover", "A wide picture works best.")


def build_sessions(rows: list[FormValues]) -> list[ProgramSessionModel]:
    """Number the sessions of each week in the order of `rows`."""
    session_counts: Counter[int] = Counter()
    sessions = []
    for row in rows:
        week = row["week"]
        session_counts[week] += 1
        if session_counts[week] > MAX_SESSIONS_PER_WEEK:
            raise ModelValidationError(
                f"Week {week} has more than {MAX_SESSIONS_PER_WEEK} sessions."
            )
        sessions.append(ProgramSessionModel(order=session_counts[week], **row))
    return sessions


class ProgramView(PublishableView[ProgramModel], model=ProgramModel):
    name = "Program"
    icon = "ti ti-list-numbers"
    form = ProgramForm
    child_collection = "sessions"
    create_template = edit_template = "forms/program.html"
    column_list = ("discipline_id", "level", "place")
    publication_requirements: ClassVar = {
        "image_key": "Add a cover before publishing.",
        "sessions": "Add at least one session before publishing.",
    }

    async def write_values(
        self, database: AsyncSession, item: ProgramModel, values: FormValues
    ) -> None:
        sessions = build_sessions(values["sessions"])
        # The old sessions are deleted first, because a week and order are unique in a program.
        await super().write_values(database, item, values | {"sessions": []})
        await super().write_values(database, item, {"sessions": sessions})

    def find_publication_problems(self, item: ProgramModel) -> list[str]:
        weeks = {session.week for session in item.sessions}
        empty_weeks = [week for week in range(1, max(weeks, default=0)) if week not in weeks]
        problems = [f"Week {week} has no sessions." for week in empty_weeks]
        return super().find_publication_problems(item) + problems
