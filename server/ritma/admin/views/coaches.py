from typing import ClassVar

from wtforms.validators import DataRequired

from ritma.admin.fields import (
    CheckboxListField,
    create_image_field,
    create_number_field,
    create_text_field,
    list_choices,
)
from ritma.admin.forms import PublishableForm
from ritma.admin.views.publishable import PublishableView
from ritma.catalogue.enums import Discipline
from ritma.catalogue.models import CoachModel


class CoachForm(PublishableForm):
    display_name = create_text_field("Name", max_length=80)
    years_teaching = create_number_field("Years teaching", minimum=0, maximum=70, is_integer=True)
    bio = create_text_field("Biography", max_length=2000, rows=6)
    disciplines = CheckboxListField(
        "Disciplines",
        choices=list_choices(Discipline),
        validators=[DataRequired("Choose at least one.")],
    )
    new_image_key = create_image_field("Portrait", "A square picture works best.")


class CoachView(PublishableView[CoachModel], model=CoachModel):
    name = "Coach"
    name_plural = "Coaches"
    icon = "ti ti-user-heart"
    form = CoachForm
    create_template = edit_template = "forms/coach.html"
    column_list = ("disciplines", "years_teaching")
    publication_requirements: ClassVar = {"image_key": "Add a portrait before publishing."}
