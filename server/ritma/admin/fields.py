"""WTForms fields that the content forms share."""

import re
from collections.abc import Callable, Iterable
from enum import StrEnum
from typing import Any

from wtforms import (
    Field,
    FieldList,
    Form,
    FormField,
    HiddenField,
    SelectField,
    SelectMultipleField,
    StringField,
    TextAreaField,
    ValidationError,
)
from wtforms.form import BaseForm
from wtforms.validators import DataRequired, Length, Optional, Regexp
from wtforms.widgets import CheckboxInput, TextInput

from ritma.admin.parsing import format_number, normalize_line, normalize_text, parse_number

REQUIRED_MESSAGE = "Fill this in."
CHOICE_REQUIRED = DataRequired("Choose one.")
MAX_PARSED_TEXT_LENGTH = 10_000
IRREGULAR_LABELS = {"hiit": "HIIT", "glutenFree": "Gluten-free", "dairyFree": "Dairy-free"}


def format_choice(value: str) -> str:
    """Return the label of an enum value: "fishAndMeat" becomes "Fish and meat"."""
    return IRREGULAR_LABELS.get(value, re.sub("(?=[A-Z])", " ", value).capitalize())


def list_choices(members: Iterable[StrEnum]) -> list[tuple[str, str]]:
    return [(member.value, format_choice(member)) for member in members]


def create_text_field(
    label: str, *, max_length: int, rows: int = 1, is_required: bool = True, description: str = ""
) -> StringField:
    length = Length(max=max_length, message="Use at most %(max)d characters.")
    is_multiline = rows > 1
    return (TextAreaField if is_multiline else StringField)(
        label,
        validators=[DataRequired(REQUIRED_MESSAGE), length] if is_required else [length],
        filters=[normalize_text if is_multiline else normalize_line],
        description=description,
        # With `maxlength`, browsers truncate pasted text without a message.
        render_kw={"maxlength": False, "rows": is_multiline and rows},
    )


def create_select_field(label: str, choices: list[tuple[str, str]]) -> SelectField:
    return SelectField(label, choices=[("", "Choose…"), *choices], validators=[CHOICE_REQUIRED])


def create_image_field(label: str, description: str) -> HiddenField:
    """Return a field for the key of an uploaded image. An empty value keeps the current image."""
    validators = [Optional(), Regexp(r"\w{1,64}\Z", message="Choose the picture again.")]
    return HiddenField(label, validators=validators, description=description)


class CheckboxListField(SelectMultipleField):
    option_widget = CheckboxInput()


class RowListField(FieldList):  # type: ignore[type-arg]  # Generic only in the type stubs.
    """Rows of `row_form` that the editor adds, reorders and removes in the page."""

    def __init__(self, label: str, *, row_form: type[Form], **options: Any) -> None:  # noqa: ANN401 (the options of Field)
        super().__init__(FormField(row_form), label, **options)
        self.row_form = row_form

    def create_blank_row(self) -> Form:
        return self.row_form(prefix=f"{self.name}-blank-")


class ParsedField(Field):
    """Text that `parse_text` converts to `data`. Invalid text is shown again as it was typed."""

    widget = TextInput()

    def __init__(
        self,
        label: str,
        *,
        parse_text: Callable[[str], Any],
        format_value: Callable[[Any], str],
        **options: Any,  # noqa: ANN401 (the options of Field)
    ) -> None:
        super().__init__(label, **options)
        self.parse_text = parse_text
        self.format_value = format_value

    def process_formdata(self, valuelist: list[str]) -> None:
        text = normalize_text(valuelist[0] if valuelist else "")
        if len(text) > MAX_PARSED_TEXT_LENGTH:
            raise ValueError(f"Use at most {MAX_PARSED_TEXT_LENGTH} characters.")
        if text:
            self.data = self.parse_text(text)

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else self.format_value(self.data)


def create_number_field(
    label: str,
    *,
    minimum: float,
    maximum: float,
    is_integer: bool = False,
    is_required: bool = True,
    description: str = "",
) -> ParsedField:
    def parse_bounded_number(text: str) -> float:
        value = parse_number(text)
        if not minimum <= value <= maximum or (is_integer and not value.is_integer()):
            kind = "whole number" if is_integer else "number"
            raise ValueError(f"Enter a {kind} from {minimum:g} to {maximum:g}.")
        return int(value) if is_integer else value

    def require_value(_: BaseForm, field: Field) -> None:
        if field.data is None and not field.errors:
            raise ValidationError(REQUIRED_MESSAGE)

    return ParsedField(
        label,
        parse_text=parse_bounded_number,
        format_value=format_number,
        validators=[require_value] if is_required else [],
        description=description,
    )
