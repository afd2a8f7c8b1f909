{% extends "pages/layout.html" %}

{% block head %}
<link rel="stylesheet" href="{{ url_for('static', filename='action-page.css') }}">
{% endblock %}
