from typing import ClassVar

from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import SelectField
from wtforms.widgets import TextArea

from ritma.admin.fields import (
    CHOICE_REQUIRED,
    CheckboxListField,
    ParsedField,
    create_image_field,
    list_choices,
)
from ritma.admin.forms import WorkoutForm
from ritma.admin.lookups import LookupField
from ritma.admin.parsing import format_chapters, parse_chapters
from ritma.admin.views.publishable import PublishableView
from ritma.catalogue.enums import Equipment
from ritma.catalogue.models import ClassModel
from ritma.transcoding.duration import find_duration_problem
from ritma.transcoding.files import build_deletion_request
from ritma.transcoding.uploads import discard_upload


class ClassForm(WorkoutForm):
    coach_id = LookupField("Coach", kind="coaches", validators=[CHOICE_REQUIRED])
    intensity = SelectField(
        "Intensity",
        choices=[(1, "1 · Low"), (2, "2 · Medium"), (3, "3 · High")],
        coerce=int,
        default=2,
    )
    equipment = CheckboxListField("Equipment", choices=list_choices(Equipment))
    chapters = ParsedField(
        "Chapters",
        parse_text=parse_chapters,
        format_value=format_chapters,
        default=list,
        widget=TextArea(),
        render_kw={"rows": 5, "placeholder": "For example:\n0:00 Warm-up\n5:30 Main flow"},
        description="Optional. One chapter a line: its start time, then its title.",
    )
    new_image_key = create_image_field("Cover", "Without one, a frame of the video is used.")


class ClassView(PublishableView[ClassModel], model=ClassModel):
    name = "Class"
    name_plural = "Classes"
    icon = "ti ti-player-play"
    form = ClassForm
    create_template = edit_template = "forms/class.html"
    column_list = ("coach", "discipline_id", "level", "duration_min")
    publication_requirements: ClassVar = {
        "video_key": "A class can be published once its video is ready. Save it as a draft for now."
    }

    def find_publication_problems(self, item: ClassModel) -> list[str]:
        if item.video_key and (problem := find_duration_problem(item, item.duration_min)):
            return [problem]
        return super().find_publication_problems(item)

    async def prepare_deletion(self, database: AsyncSession, item: ClassModel) -> None:
        await super().prepare_deletion(database, item)
        await discard_upload(database, item.id)
        if item.video_key is not None:
            await database.execute(build_deletion_request(item.video_key))
