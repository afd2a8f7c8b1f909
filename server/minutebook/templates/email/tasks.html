{% extends "email/layout.html" %}
{% from "email/components.html" import button, heading, link, multiline, overline %}

{% block content %}
{% if organization_name %}{{ overline(organization_name) }}{% endif %}
{{ heading(title) }}
{% for section in sections %}
{% set card = section.card %}
{% set task = card.task %}
<div class="ruled" style="margin-top:16px;padding-top:16px;border-top:1px solid #e9ecef">
  {{ overline(section.overline or card.format_ownership(recipient)) }}
  <h2 dir="auto" style="margin:0 0 4px;font-size:18px;line-height:24px">{{ task.title }}</h2>
  <p class="muted" style="margin:0 0 12px;color:#5c656b;font-size:14px;line-height:20px">
    {% if section.time_left %}
    {% set tone, color = ("danger", "#b92222") if card.is_overdue else ("accent", "#076583") %}
    <strong class="{{ tone }}" style="color:{{ color }}">{{ section.time_left }}</strong> · {{ task.due_date | format_long_date }}
    {% elif card.is_overdue %}
    <strong class="danger" style="color:#b92222">{{ card.format_due_date() }}</strong>
    {% else %}
    {{ card.format_due_date() }}
    {% endif %}
    {% if task.status != "open" %} · {{ card.format_status() }}{% endif %}
    {% if task.meeting %}<br>{{ _("From %(meeting)s", meeting=task.meeting.title) }}{% endif %}
  </p>
  {% if task.description %}
  <p dir="auto" style="margin:0 0 12px">{{ multiline(task.description | truncate(400)) }}</p>
  {% endif %}
  {% for line in section.activity %}
  <p class="inset" style="margin:0 0 {{ 12 if loop.last else 6 }}px;padding:10px 12px;border-radius:10px;background:#f5f4f0">
    {% if line.quotation %}
    <strong style="font-size:14px">{{ line.summary }}</strong><br>{{ multiline(line.quotation) }}
    {% else %}
    {{ line.summary }}
    {% endif %}
  </p>
  {% endfor %}
  {{ button(_("Open task"), links[task.id]) }}
</div>
{% endfor %}
{% endblock %}

{% block footer %}
{{ _("Open a task to mark it as done, change its date or comment. No account is needed.") }}
{{ _("The links are personal and work for 30 days, so please do not forward this email.") }}
<br><br>{{ link(_("Stop these emails"), unsubscribe_url) }}
{% endblock %}
