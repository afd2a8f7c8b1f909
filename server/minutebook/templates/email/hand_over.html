{% extends "email/layout.html" %}
{% from "email/components.html" import caption, heading, overline, paragraph %}

{% block content %}
{% if organization_name %}{{ overline(organization_name) }}{% endif %}
{{ heading(subject) }}
{{ caption(schedule) }}
{{ paragraph(_("This meeting was handed over to you. In the Minutebook app you can now edit its agenda, finish it and send its minutes.")) }}
{% endblock %}
