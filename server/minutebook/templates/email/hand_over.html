{% extends "email/layout.html" %}
{% from "email/components.html" import heading, paragraph %}

{% block content %}
{{ heading(subject) }}
{{ paragraph(_("This meeting was handed over to you. In the Minutebook app you can now edit its agenda, finish it and send its minutes.")) }}
{% endblock %}
