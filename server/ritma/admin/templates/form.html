{% extends "layout.html" %}
{% from "macros/common.html" import csrf_field with context %}
{% import "macros/fields.html" as fields %}
{% set item = obj if obj is defined else none %}
{% set labels = load_lookup_labels(request, form) %}
{% block title %}{{ get_item_name(item) if item else "New " ~ model_view.name | lower }}{% endblock %}
{% block scripts %}
  <script defer src="{{ url_for('admin:statics', path='vendor/jquery/jquery.min.js') }}"></script>
  <script defer src="{{ url_for('admin:statics', path='vendor/select2/select2.full.min.js') }}"></script>
  <script type="module" src="{{ url_for('admin:statics', path='content-form.js') }}"></script>
{% endblock %}
{% block actions %}
  {% if item %}
    <a class="btn" href="{{ url_for('admin:create', identity=model_view.identity) }}">New {{ model_view.name | lower }}</a>
  {% endif %}
  <button class="btn btn-primary px-5" form="content-form">Save</button>
{% endblock %}
{% block content %}
  {% set has_errors = form.errors or error is defined %}
  {% if has_errors %}
    <div class="notice tone-danger" role="alert">
      <strong>Nothing was saved.</strong>
      {% for message in form.form_errors %}
        <div>{{ message }}</div>
      {% else %}
        {{ "Check the marked fields." if form.errors else "Something went wrong on the server. Try again." }}
      {% endfor %}
    </div>
  {% endif %}
  <div class="notice tone-danger" id="submit-error" role="alert" hidden></div>
  <form id="content-form" class="form-columns" method="post" autocomplete="off" novalidate {{ "data-unsaved" if has_errors }}>
    {{ csrf_field() }}
    {# With this value, SQLAdmin returns to the form after saving. #}
    <input type="hidden" name="save" value="Save and continue editing" />
    <div class="form-column">{% block sections %}{% endblock %}</div>
    <div class="form-column">
      {% if "status" in form %}{% include "panels/publication.html" %}{% endif %}
      {% block aside %}{% endblock %}
      {% if "new_image_key" in form %}{% include "panels/image.html" %}{% endif %}
      {% if item and item.effective_status != "published" %}
        <button class="btn btn-delete" form="delete-form">Delete {{ model_view.name | lower }}</button>
      {% endif %}
    </div>
    {% block wide_sections %}{% endblock %}
  </form>
  {% if item %}
    <form id="delete-form" method="post" action="{{ url_for('admin:view-' ~ model_view.identity ~ '-delete_item', pk=item.id) }}" data-confirmation="Delete “{{ get_item_name(item) }}”? This can’t be undone.">
      {{ csrf_field() }}
    </form>
  {% endif %}
{% endblock %}
