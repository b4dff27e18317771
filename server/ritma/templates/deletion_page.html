{% extends "page.html" %}
{% macro render_heading(heading) %}
<h2 style="margin: 24px 0 -12px; color: var(--strong); font-size: 18px">{{ heading }}</h2>
{% endmacro %}
{% block title %}{{ text.heading }}{% endblock %}
{% block content %}
{{ render_heading(text.app_heading) }}
<p>{{ text.app_body }}</p>
{{ render_heading(text.mail_heading) }}
<p>{{ text.mail_body.format(address=contact_address) }}</p>
<a class="button" href="mailto:{{ contact_address }}?subject={{ text.mail_subject | urlencode }}">{{ text.mail_button }}</a>
{{ render_heading(text.data_heading) }}
<p>{{ text.data_body }}</p>
<p><strong>{{ text.billing_warning }}</strong> {{ text.billing_body }}</p>
<p class="hint">
  <a href="?language=en" lang="en" hreflang="en">English</a> ·
  <a href="?language=es" lang="es" hreflang="es">Español</a>
</p>
{% endblock %}
