<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}{% endblock %} · Ritma back office</title>
    <link rel="icon" href="{{ url_for('admin:statics', path='logo.svg') }}" />
    {# SQLAdmin ships the files in vendor/. #}
    {% for path in [
      "vendor/tabler/tabler.min.css",
      "vendor/tabler-icons/css/tabler-icons.min.css",
      "vendor/select2/select2.min.css",
      "theme.css",
      "lists.css",
      "forms.css",
    ] %}
      <link rel="stylesheet" href="{{ url_for('admin:statics', path=path) }}" />
    {% endfor %}
    <script type="module" src="{{ url_for('admin:statics', path='local-times.js') }}"></script>
    {% block scripts %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
