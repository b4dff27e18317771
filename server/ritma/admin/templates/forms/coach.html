{% extends "form.html" %}
{% block sections %}
  {% call fields.section("Profile") %}
    {{ fields.labelled_field(form.display_name, 8) }}
    {{ fields.labelled_field(form.years_teaching, 4) }}
    {{ fields.labelled_field(form.bio) }}
    {{ fields.chip_group(form.disciplines) }}
  {% endcall %}
{% endblock %}
