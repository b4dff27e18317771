{% extends "page.html" %}
{% block title %}{{ text.heading }}{% endblock %}
{% block content %}
<h2>{{ text.app_heading }}</h2>
<p>{{ text.app_body }}</p>
<h2>{{ text.mail_heading }}</h2>
<p>{{ text.mail_body.format(address=contact_address) }}</p>
<a class="button" href="mailto:{{ contact_address }}?subject={{ text.mail_subject | urlencode }}">{{ text.mail_button }}</a>
<h2>{{ text.data_heading }}</h2>
<p>{{ text.data_body }}</p>
<p><strong>{{ text.billing_warning }}</strong> {{ text.billing_body }}</p>
<p class="hint">
  <a href="?language=en" lang="en" hreflang="en">English</a> ·
  <a href="?language=es" lang="es" hreflang="es">Español</a>
</p>
{% endblock %}
