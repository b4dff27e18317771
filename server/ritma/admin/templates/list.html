{% extends "layout.html" %}
{% from "macros/common.html" import icon, item_link, local_time, status_tag with context %}
{% set is_publishable = model_view.publication_requirements is defined %}
{% set search = request.query_params.get("search", "") %}
{% set selected_status = request.query_params.get("status", "") %}
{% block title %}{{ model_view.name_plural }}{% endblock %}
{% block actions %}
  <a class="btn btn-primary" href="{{ url_for('admin:create', identity=model_view.identity) }}">New {{ model_view.name | lower }}</a>
{% endblock %}
{% block content %}
  <div class="d-flex flex-wrap justify-content-between align-items-center gap-3">
    <form class="search-form" role="search">
      <input type="hidden" name="status" value="{{ selected_status }}" />
      <input class="form-control" type="search" name="search" value="{{ search }}" placeholder="Search {{ model_view.name_plural | lower }}" aria-label="Search {{ model_view.name_plural | lower }}" />
      <button class="btn">Search</button>
    </form>
    {% if is_publishable %}
      <nav class="chips" aria-label="Status">
        {% for status in [""] + statuses %}
          <a class="chip" href="{{ request.url.replace_query_params(search=search, status=status) }}" aria-current="{{ 'page' if status == selected_status else 'false' }}">
            {{ format_choice(status) or "All" }}
          </a>
        {% endfor %}
      </nav>
    {% endif %}
  </div>
  {% if pagination.rows %}
    <div class="card p-0 table-responsive">
      <table class="table table-vcenter card-table">
        <thead>
          <tr>
            <th>{{ model_view.name }}</th>
            {% for column in model_view.column_list %}<th>{{ model_view.get_column_heading(column) }}</th>{% endfor %}
            {% if is_publishable %}<th>Status</th><th>Live from</th>{% endif %}
          </tr>
        </thead>
        <tbody>
          {% for item in pagination.rows %}
            <tr>
              <td>{{ item_link(model_view, item) }}</td>
              {% for column in model_view.column_list %}<td>{{ format_cell(item[column]) }}</td>{% endfor %}
              {% if is_publishable %}
                <td>{{ status_tag(item.effective_status) }}</td>
                <td class="text-secondary">{{ "–" if item.status == "draft" else local_time(item.published_at) }}</td>
              {% endif %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    <nav class="d-flex align-items-center gap-2" aria-label="Pages">
      {% set offset = (pagination.page - 1) * pagination.page_size %}
      <span class="text-secondary me-auto">{{ offset + 1 }}–{{ offset + pagination.rows | length }} of {{ "{:,}".format(pagination.count) }}</span>
      {% if pagination.has_previous %}<a class="btn" href="{{ pagination.previous_page.url }}">Previous</a>{% endif %}
      {% if pagination.has_next %}<a class="btn" href="{{ pagination.next_page.url }}">Next</a>{% endif %}
    </nav>
  {% else %}
    <div class="card empty">
      <span class="thumbnail mb-3">{{ icon(model_view.icon) }}</span>
      {% if search or selected_status %}
        <h2>No {{ model_view.name_plural | lower }} match</h2>
        <a href="{{ url_for('admin:list', identity=model_view.identity) }}">Show all {{ model_view.name_plural | lower }}</a>
      {% else %}
        <h2>No {{ model_view.name_plural | lower }} yet</h2>
        <a href="{{ url_for('admin:create', identity=model_view.identity) }}">Add the first one</a>
      {% endif %}
    </div>
  {% endif %}
{% endblock %}
