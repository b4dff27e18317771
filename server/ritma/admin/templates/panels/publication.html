{% from "macros/fields.html" import field_messages %}
{% set hints = {
  "draft": "Only editors can see it.",
  "scheduled": "Goes live at the time you choose.",
  "published": "Members can find it in the app.",
  "retired": "Leaves lists and search. Stays in plans, history and downloads.",
} %}
<fieldset class="card">
  <legend class="h2">Status</legend>
  {% for option in form.status if option.data in list_allowed_statuses(item) %}
    <label class="form-check">
      {{ option(class="form-check-input") }}
      <span class="form-check-label">{{ option.label.text }}</span>
      <span class="form-check-description">{{ hints[option.data] }}</span>
    </label>
  {% endfor %}
  {{ field_messages(form.status) }}
  <div class="schedule" data-schedule>
    {{ form.published_at() }}
    <label class="form-label" for="local-time">{{ form.published_at.label.text }}</label>
    <input class="form-control" id="local-time" type="datetime-local" aria-describedby="published_at-messages" />
    <p class="form-hint">In your time zone, <span data-time-zone></span>.</p>
  </div>
  {{ field_messages(form.published_at) }}
</fieldset>
