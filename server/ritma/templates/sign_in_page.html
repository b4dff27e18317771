{% extends "page.html" %}
{% block title %}{{ text.page_heading }}{% endblock %}
{% block content %}
<p>{{ text.page_body }}</p>
<a class="button" href="{{ app_url }}sign-in?token={{ token | urlencode }}">{{ text.page_button }}</a>
<p class="hint">{{ text.page_hint }}</p>
{% endblock %}
