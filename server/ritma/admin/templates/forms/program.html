{% extends "form.html" %}
{% block sections %}
  {% call fields.section("Details") %}
    {{ fields.labelled_field(form.title) }}
    {{ fields.labelled_field(form.description) }}
    {% for field in [form.discipline_id, form.level, form.place] %}{{ fields.labelled_field(field, 4) }}{% endfor %}
  {% endcall %}
  {% call fields.section("Sessions", "Members take each week’s classes in this order. Search by title, coach, discipline, level or length.") %}
    {{ fields.row_list(form.sessions, labels, "Add a session") }}
  {% endcall %}
{% endblock %}
