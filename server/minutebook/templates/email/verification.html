{% extends "email/layout.html" %}
{% from "email/components.html" import caption, heading, paragraph %}

{% block content %}
{{ heading(subject) }}
{{ paragraph(message) }}
{% if code %}
<p class="inset" style="margin:0 0 12px;padding:16px;border-radius:10px;background:#f5f4f0;font-size:32px;line-height:38px;font-weight:700;letter-spacing:6px;text-align:center">{{ code }}</p>
{{ caption(_("It works once, for %(minutes)s minutes. Don’t share it with anyone.", minutes=lifetime_minutes)) }}
{% endif %}
{% endblock %}

{% block footer %}
{{ _("If you didn’t ask for this email, you can ignore it. Nothing has changed.") }}
{% endblock %}
