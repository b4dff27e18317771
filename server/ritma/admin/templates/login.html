{% extends "centered.html" %}
{% from "macros/common.html" import csrf_field with context %}
{% block title %}Editor sign-in{% endblock %}
{% block content %}
  <p class="text-secondary">Publish Ritma’s classes, programs and nutrition.</p>
  <form method="post" class="d-grid gap-3">
    {{ csrf_field() }}
    {% if error %}<div class="notice tone-danger" role="alert">{{ error }}</div>{% endif %}
    <div>
      <label class="form-label" for="email">Email</label>
      <input class="form-control" id="email" name="email" type="email" value="{{ email }}" autocomplete="username" required autofocus />
    </div>
    <div>
      <label class="form-label" for="password">Password</label>
      <input class="form-control" id="password" name="password" type="password" autocomplete="current-password" required />
    </div>
    <button class="btn btn-primary mt-2">Sign in</button>
  </form>
{% endblock %}
