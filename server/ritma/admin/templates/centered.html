{% extends "document.html" %}
{% block body %}
  <main class="centered-page">
    <div class="card">
      <img src="{{ url_for('admin:statics', path='logo.svg') }}" width="48" height="48" alt="Ritma" />
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </div>
  </main>
{% endblock %}
