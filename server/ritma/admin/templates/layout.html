{% extends "document.html" %}
{% from "macros/common.html" import csrf_field, icon with context %}
{% block body %}
  <div class="shell">
    <header class="sidebar">
      <a class="brand" href="{{ url_for('admin:index') }}">
        <img src="{{ url_for('admin:statics', path='logo.svg') }}" width="36" height="36" alt="" />
        <span>Ritma <small>Back office</small></span>
      </a>
      <nav aria-label="Content">
        <a href="{{ url_for('admin:index') }}" aria-current="{{ 'false' if model_view is defined else 'page' }}">
          {{ icon("ti ti-layout-dashboard") }} Overview
        </a>
        {% for view in admin.views %}
          <a href="{{ url_for('admin:list', identity=view.identity) }}" aria-current="{{ 'page' if view is sameas model_view else 'false' }}">
            {{ icon(view.icon) }} {{ view.name_plural }}
          </a>
        {% endfor %}
      </nav>
      <form class="account" method="post" action="{{ url_for('admin:logout') }}">
        {{ csrf_field() }}
        <span class="text-secondary text-truncate">{{ request.state.editor.email }}</span>
        <button class="btn">Sign out</button>
      </form>
    </header>
    <main>
      <div class="page-heading">
        <h1>{{ self.title() }}</h1>
        {% block actions %}{% endblock %}
      </div>
      {% for flash in get_flashed_messages(request) %}
        <div class="notice tone-{{ flash.category }}" role="status">{{ flash.message }}</div>
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
