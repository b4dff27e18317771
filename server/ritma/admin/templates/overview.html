{% extends "layout.html" %}
{% from "macros/common.html" import icon, item_link, local_time, status_tag with context %}
{% block title %}Overview{% endblock %}
{% block actions %}
  <a class="btn btn-primary" href="{{ url_for('admin:create', identity='classes') }}">New class</a>
{% endblock %}
{% block content %}
  <div class="count-grid">
    {% for view, counts in status_counts %}
      <a class="card" href="{{ url_for('admin:list', identity=view.identity) }}">
        <h2>{{ icon(view.icon) }} {{ view.name_plural }}</h2>
        <span><strong>{{ "{:,}".format(counts.published) }}</strong> published</span>
        <span class="text-secondary">{{ counts.scheduled }} scheduled · {{ counts.draft }} in draft</span>
      </a>
    {% endfor %}
  </div>
  {% if uploads %}
    {% set class_view = admin.views | selectattr("identity", "eq", "classes") | first %}
    <section class="card">
      <h2>Video uploads</h2>
      {% for item, upload in uploads %}
        <div class="summary-row">
          {{ item_link(class_view, item) }}
          <span class="summary-message text-secondary">{{ upload.error_message or upload.progress_percent ~ "%" }}</span>
          {{ status_tag(upload.state) }}
        </div>
      {% endfor %}
    </section>
  {% endif %}
  <section class="card">
    <h2>Going live next</h2>
    {% for view, item in upcoming %}
      <div class="summary-row">
        {{ item_link(view, item) }}
        <span class="text-secondary">{{ view.name }}</span>
        {{ local_time(item.published_at) }}
      </div>
    {% else %}
      <p class="text-secondary m-0">Nothing is scheduled. Open a draft and choose Scheduled to line up next week’s content.</p>
    {% endfor %}
  </section>
{% endblock %}
