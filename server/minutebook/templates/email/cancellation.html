{% extends "email/layout.html" %}
{% from "email/components.html" import heading, overline %}

{% block content %}
{{ overline(_("Meeting cancelled")) }}
{{ heading(title) }}
<p class="muted" style="margin:0 0 12px;color:#5c656b"><s>{{ schedule }}</s></p>
<p class="danger" style="margin:0;color:#b92222;font-weight:600">{{ _("This meeting will not take place.") }}</p>
{% endblock %}

{% block footer %}
{{ _("Reply to this email to write to the organizer.") }}
{% endblock %}
