{% extends "form.html" %}
{% block sections %}
  {% call fields.section("Details") %}
    {{ fields.labelled_field(form.title) }}
    {{ fields.labelled_field(form.description) }}
    {{ fields.labelled_field(form.coach_id, 6, labels) }}
    {{ fields.labelled_field(form.discipline_id, 6) }}
    {{ fields.labelled_field(form.level, 4) }}
    {{ fields.labelled_field(form.intensity, 4) }}
    {{ fields.labelled_field(form.place, 4) }}
    {{ fields.chip_group(form.equipment) }}
    {{ fields.labelled_field(form.chapters) }}
  {% endcall %}
{% endblock %}
{% block aside %}{% include "panels/video.html" %}{% endblock %}
