{% extends "form.html" %}
{% block sections %}
  {% call fields.section("Article") %}
    {{ fields.labelled_field(form.title) }}
    {{ fields.labelled_field(form.topic, 6) }}
    {{ fields.labelled_field(form.author_role, 6) }}
    {{ fields.labelled_field(form.body) }}
  {% endcall %}
{% endblock %}
