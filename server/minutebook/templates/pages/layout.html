{# The layout of every web page. The Content-Security-Policy forbids inline styles and scripts. #}
<!doctype html>
<html lang="{{ get_language() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %} · Minutebook</title>
  <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
  <header class="brand">
    <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="32" height="32">
    Minutebook
  </header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer>
    {% block footer %}{% endblock %}
  </footer>
</body>
</html>
