{% extends "email/layout.html" %}
{% from "email/components.html" import caption, heading, overline, paragraph %}

{% block content %}
{{ overline(_("Invitation")) }}
{{ heading(subject) }}
{{ paragraph(_("Team members share projects, departments and the tasks created outside meetings. A meeting stays private to its participants.")) }}
<p style="margin:0 0 12px">{{ _("To accept or decline, open the Minutebook app and sign in, or create a free account, as %(email)s.", email=invitation.email) }}</p>
{{ caption(_("If you don’t know the sender, ignore this email.")) }}
{% endblock %}
