{% macro field_messages(field) %}
  <div id="{{ field.id }}-messages">
    {% for message in field.errors %}<p class="field-error">{{ message }}</p>{% endfor %}
    {% if field.description %}<p class="form-hint">{{ field.description }}</p>{% endif %}
  </div>
{% endmacro %}

{# `labels` holds the text of selected lookup options. `name` labels a control that has no <label>. #}
{% macro control(field, labels=none, name=none) %}
  {% set attributes = {
    "aria-label": name or field.label.text,
    "aria-describedby": field.id ~ "-messages",
    "aria-invalid": "true" if field.errors else "false",
  } %}
  {% if field.type == "LookupField" %}
    <select id="{{ field.id }}" name="{{ field.name }}" data-lookup="{{ field.kind }}" {{ attributes | xmlattr }} {{ "required" if field.flags.required }}>
      <option></option>
      {% if (field.kind, field.data) in labels %}
        <option value="{{ field.data }}" selected>{{ labels[field.kind, field.data] }}</option>
      {% endif %}
    </select>
  {% else %}
    {{ field(class="form-select" if field.type == "SelectField" else "form-control", **attributes) }}
  {% endif %}
  {{ field_messages(field) }}
{% endmacro %}

{% macro labelled_field(field, columns=12, labels=none) %}
  <div class="col-md-{{ columns }}">
    {{ field.label(class="form-label") }}
    {{ control(field, labels) }}
  </div>
{% endmacro %}

{% macro chip(option) %}
  <label class="chip">{{ option(class="form-check-input", required=false) }} {{ option.label.text }}</label>
{% endmacro %}

{% macro chip_group(field) %}
  <fieldset class="col-12">
    <legend class="form-label">{{ field.label.text }}</legend>
    <div class="chips">{% for option in field %}{{ chip(option) }}{% endfor %}</div>
    {{ field_messages(field) }}
  </fieldset>
{% endmacro %}

{% macro section(title, hint=none) %}
  <section class="card">
    <h2>{{ title }}</h2>
    {% if hint %}<p class="text-secondary">{{ hint }}</p>{% endif %}
    <div class="row g-3">{{ caller() }}</div>
  </section>
{% endmacro %}

{% macro editable_row(row, labels) %}
  <li class="editable-row">
    {% for field in row %}
      <div class="{{ 'wide-cell' if field.type == 'LookupField' else 'narrow-cell' }}">{{ control(field, labels) }}</div>
    {% endfor %}
    <div class="row-actions">
      {% for action, label, icon in [("up", "Move up", "arrow-up"), ("down", "Move down", "arrow-down"), ("remove", "Remove", "x")] %}
        <button type="button" class="btn btn-icon btn-ghost-secondary" data-row-action="{{ action }}" aria-label="{{ label }}" title="{{ label }}">
          <i class="ti ti-{{ icon }}" aria-hidden="true"></i>
        </button>
      {% endfor %}
    </div>
  </li>
{% endmacro %}

{% macro row_list(field, labels, add_label) %}
  {% set blank_row = field.create_blank_row() %}
  <div class="col-12" data-row-list>
    <div class="editable-row row-headings" aria-hidden="true">
      {% for column in blank_row %}
        <span class="{{ 'wide-cell' if column.type == 'LookupField' else 'narrow-cell' }}">{{ column.label.text }}</span>
      {% endfor %}
      <span class="row-actions"></span>
    </div>
    <ol class="list-unstyled m-0" aria-label="{{ field.label.text }}">
      {% for row in field %}{{ editable_row(row, labels) }}{% endfor %}
    </ol>
    <template>{{ editable_row(blank_row, labels) }}</template>
    <button type="button" class="btn btn-tonal" data-row-action="add">{{ add_label }}</button>
  </div>
{% endmacro %}
