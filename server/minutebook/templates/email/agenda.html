{% extends "email/layout.html" %}
{% from "email/components.html" import button, caption, heading, link, overline, paragraph %}

{% block content %}
{% if notice %}
<p class="inset" style="margin:0 0 16px;padding:12px;border-radius:10px;background:#fdf1df;font-weight:600">{{ notice }}</p>
{% endif %}
{{ overline([document.organization_name, _("Agenda")] | select | join(" · ")) }}
{{ heading(document.title) }}
<p style="margin:0 0 12px"><strong>{{ document.schedule }}</strong>{% if document.location %}<br>{{ document.location }}{% endif %}</p>
{% if document.video_link %}
<p style="margin:0 0 16px">{{ button(_("Join the video call"), document.video_link) }}</p>
{% endif %}
{% if document.description %}
{{ paragraph(document.description) }}
{% endif %}
{% if document.lines %}
{% set has_times = document.lines | selectattr("duration") | first %}
<table role="presentation" cellpadding="0" cellspacing="0" style="width:100%;margin:4px 0 16px;table-layout:fixed">
  {% for line in document.lines %}
  <tr>
    {% if has_times %}
    <td class="ruled text" style="width:64px;padding:10px 0;border-top:1px solid #e9ecef;vertical-align:top;font-size:14px">
      {% if line.start_time %}<strong>{{ line.start_time }}</strong><br>{% endif %}
      <span class="muted" style="color:#5c656b">{{ line.duration or "" }}</span>
    </td>
    {% endif %}
    <td class="ruled text" style="padding:10px 0;border-top:1px solid #e9ecef;vertical-align:top">
      <strong>{{ line.heading }}</strong>
      <div class="muted" style="color:#5c656b;font-size:14px">{{ [line.presenter, line.is_deferred and _("Deferred")] | select | join(" · ") }}</div>
      {% if line.open_tasks %}
      <ul style="margin:2px 0 0;padding-left:18px;font-size:14px;line-height:22px">
        {% for task in line.open_tasks %}
        <li>{{ task }}</li>
        {% endfor %}
      </ul>
      {% endif %}
    </td>
  </tr>
  {% endfor %}
</table>
{% else %}
{{ caption(_("The agenda has no items yet.")) }}
{% endif %}
{% if document_links %}
{{ overline(_("Files")) }}
{% for document_link in document_links %}
<p style="margin:0 0 8px">{{ link(document_link.file_name, document_link.url) }}</p>
{% endfor %}
{{ caption(_("These links are for you and work for %(days)s days.", days=link_lifetime_days)) }}
{% endif %}
{% endblock %}

{% block footer %}
{{ _("With a free Minutebook account for this address, you can also see the meeting in the app.") }}
{% endblock %}
