{% extends "centered.html" %}
{% block title %}{{ "Page not found" if status_code == 404 else "That didn’t work" }}{% endblock %}
{% block content %}
  <p>{{ "It may have been deleted, or the address may be wrong." if status_code == 404 else message }}</p>
  <a class="btn btn-primary mt-2" href="{{ url_for('admin:index') }}">Go to the overview</a>
{% endblock %}
