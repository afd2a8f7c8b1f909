{% extends "print/layout.html" %}

{% block style %}
    .attendance { margin-bottom: 2pt; }
    .summary { margin-top: 12pt; padding: 8pt 10pt 2pt; border: 0.5pt solid #d9d7d0; border-radius: 4pt; }
    .decision { padding-left: 8pt; border-left: 2pt solid #6244b5; break-inside: avoid; }
    .decision strong { color: #6244b5; }
    .task strong { color: #9a4a06; }
    .remark { font-style: italic; }
    .empty { break-after: auto; }
    .approval { margin-top: 24pt; break-before: avoid; break-inside: avoid; }
    .signatures { display: flex; gap: 18pt; margin-top: 40pt; }
    .signatures span { flex: 2; padding-top: 3pt; border-top: 0.5pt solid #11181c; font-size: 9pt; }
    .signatures span:last-child { flex: 1; }
{% endblock %}

{% block content %}
<header>
  <p class="overline">{{ [document.organization_name, _("Approved minutes") if document.approval else _("Minutes")] | select | join(" · ") }}</p>
  <h1>{{ document.title }}</h1>
  <p class="details">{{ document.details }}</p>
</header>
{% for line in document.attendance %}
<p class="attendance"><strong>{{ line.label }}</strong> {{ line.text }}</p>
{% endfor %}
{% if document.summary %}
<div class="summary">
  <p class="overline">{{ document.summary_heading }}</p>
  <p>{{ document.summary }}</p>
</div>
{% endif %}
{% for section in document.sections %}
<h2{% if not section.paragraphs and not section.table %} class="empty"{% endif %}>{{ section.heading }}</h2>
{% for paragraph in section.paragraphs %}
<p class="{{ paragraph.kind }}">{% if paragraph.label %}<strong>{{ paragraph.label }}</strong> {% endif %}{{ paragraph.text }}{% if paragraph.detail %}<br><em>{{ paragraph.detail }}</em>{% endif %}</p>
{% endfor %}
{% if section.table %}
{% set header = section.table.header %}
<table>
  <thead>
    <tr>
      <th>{{ header.title }}</th>
      <th style="width:24%">{{ header.owner }}</th>
      <th style="width:15%">{{ header.due }}</th>
      {% if header.status %}
      <th style="width:14%">{{ header.status }}</th>
      {% endif %}
    </tr>
  </thead>
  <tbody>
    {% for row in section.table.rows %}
    <tr><td>{{ row.title }}</td><td>{{ row.owner }}</td><td>{{ row.due }}</td>{% if row.status %}<td>{{ row.status }}</td>{% endif %}</tr>
    {% endfor %}
  </tbody>
</table>
{% endif %}
{% endfor %}
{% if document.approval %}
<div class="approval">
  <p><strong>{{ document.approval }}</strong></p>
  <div class="signatures">
    <span>{{ _("Signature of the chair") }}</span>
    <span>{{ _("Name") }}</span>
    <span>{{ _("Date") }}</span>
  </div>
</div>
{% endif %}
{% endblock %}
