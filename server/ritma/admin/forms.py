"""Base forms that several kinds of content share."""

from datetime import datetime

from wtforms import Form, RadioField
from wtforms.widgets import HiddenInput

from ritma.admin.fields import ParsedField, create_select_field, create_text_field, list_choices
from ritma.admin.parsing import parse_timestamp
from ritma.catalogue.enums import Discipline, Level, Place
from ritma.core.publishing import PublicationStatus


class PublishableForm(Form):
    status = RadioField(
        "Status",
        choices=list_choices(PublicationStatus),
        coerce=PublicationStatus,
        default=PublicationStatus.DRAFT,
    )
    # The page's script converts between this value and the editor's time zone.
    published_at = ParsedField(
        "Goes live on",
        parse_text=parse_timestamp,
        format_value=datetime.isoformat,
        widget=HiddenInput(),
    )


class WorkoutForm(PublishableForm):
    """The fields that classes and programs share."""

    title = create_text_field("Title", max_length=120)
    description = create_text_field("Description", max_length=2000, rows=4)
    discipline_id = create_select_field("Discipline", list_choices(Discipline))
    level = create_select_field("Level", list_choices(Level))
    place = create_select_field("Place", list_choices(Place))
