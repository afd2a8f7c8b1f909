{% extends "email/layout.html" %}
{% from "email/components.html" import overline, link, multiline %}

{% set SERIF = "font-family:Georgia,'Times New Roman',serif" %}
{% set CELL = "padding:8px 8px 8px 0;border-top:1px solid #e9ecef;vertical-align:top" %}

{% macro section_heading(text) %}
<h2 style="margin:22px 0 6px;{{ SERIF }};font-size:19px;line-height:25px">{{ text }}</h2>
{% endmacro %}

{% macro task_table(table) %}
<table class="text" cellpadding="0" cellspacing="0" style="width:100%;table-layout:fixed;color:#11181c;font-size:14px;line-height:20px">
  <tr class="muted" style="color:#5c656b;font-size:12px">
    <th align="left" style="padding:4px 0">{{ table.header.title }}</th>
    <th align="left" style="width:33%;padding:4px 0">{{ table.header.owner }}</th>
    <th align="left" style="width:24%;padding:4px 0">{{ table.header.due }}</th>
  </tr>
  {% for row in table.rows %}
  <tr>
    <td class="ruled" style="{{ CELL }}">{{ multiline(row.title) }}{% if row.status %}<br><span class="muted" style="color:#5c656b">{{ row.status }}</span>{% endif %}</td>
    <td class="ruled" style="{{ CELL }}">{{ row.owner }}</td>
    <td class="ruled" style="{{ CELL }}">{{ row.due }}</td>
  </tr>
  {% endfor %}
</table>
{% endmacro %}

{% block content %}
{{ overline([document.organization_name, label] | select | join(" · ")) }}
<h1 style="margin:0 0 6px;{{ SERIF }};font-size:26px;line-height:32px">{{ document.title }}</h1>
<p class="muted" style="margin:0 0 12px;padding-bottom:12px;border-bottom:1px solid #0a7ea4;color:#5c656b;font-size:14px;line-height:20px">{{ document.details }}</p>
{% if document.approval %}
<p style="margin:0 0 12px;font-size:15px;line-height:22px;font-weight:600">{{ document.approval }}</p>
{% endif %}
{% for line in document.attendance %}
<p style="margin:0;font-size:15px;line-height:22px"><strong>{{ line.label }}</strong> {{ line.text }}</p>
{% endfor %}

{% if document.summary %}
<div class="inset" style="margin-top:14px;padding:12px;border-radius:10px;background:#f5f4f0;font-size:15px;line-height:22px">
  {{ overline(document.summary_heading) }}
  {{ multiline(document.summary) }}
</div>
{% endif %}

{# Before the body, because some mail clients cut off a long message. #}
{% if own_tasks %}
<div style="margin-top:14px;padding:12px;border:1px solid #0a7ea4;border-radius:10px">
  {{ overline(_("Your tasks")) }}
  {% for task, url in own_tasks %}
  <p style="margin:0 0 10px">
    <strong>{{ link(task.title, url) }}</strong>
    {% if task.due_date %}
    <br><span style="font-size:14px">{{ _("Due %(date)s", date=task.due_date | format_long_date) }}</span>
    {% endif %}
  </p>
  {% endfor %}
  <p class="muted" style="margin:0;color:#5c656b;font-size:13px;line-height:18px">{{ _("Open a task to mark it as done, change its date or comment. No account is needed.") }}</p>
</div>
{% endif %}

{% for section in document.sections %}
{{ section_heading(section.heading) }}
{% for paragraph in section.paragraphs %}
{% if paragraph.kind == "remark" %}
<p class="muted" style="margin:0 0 8px;color:#5c656b"><em>{{ paragraph.text }}</em></p>
{% else %}
{% set tone, color = ("task", "#9a4a06") if paragraph.kind == "task" else ("decision", "#6244b5") %}
<p style="margin:0 0 8px">
  {%- if paragraph.label %}<strong class="{{ tone }}" style="color:{{ color }}">{{ paragraph.label }}</strong> {% endif %}{{ multiline(paragraph.text) }}
  {%- if paragraph.detail %}<br><em class="muted" style="color:#5c656b;font-size:14px">{{ paragraph.detail }}</em>{% endif -%}
</p>
{% endif %}
{% endfor %}
{% if section.table %}
{{ task_table(section.table) }}
{% endif %}
{% endfor %}

{% if document_links %}
{{ section_heading(_("Files")) }}
{% for document_link in document_links %}
<p style="margin:0 0 8px">{{ link(document_link.file_name, document_link.url) }}</p>
{% endfor %}
{% endif %}
{% endblock %}

{% block footer %}
{% if organizer %}
{{ _("Sent by %(name)s, who will receive your reply.", name=organizer.name or organizer.email) }}
{% endif %}
{{ _("With a free Minutebook account for this address, you can also see the meeting in the app.") }}
{% endblock %}
