{% extends "print/layout.html" %}

{% block style %}
    table { margin-top: 12pt; }
    td { padding-top: 7pt; padding-bottom: 7pt; white-space: normal; }
    ul { margin: 3pt 0 0; padding-left: 14pt; }
{% endblock %}

{% block content %}
<header>
  <p class="overline">{{ [document.organization_name, _("Agenda")] | select | join(" · ") }}</p>
  <h1>{{ document.title }}</h1>
  <p class="details">{{ [document.schedule, document.location] | select | join(" · ") }}</p>
  {% if document.video_link %}
  <p class="details">{{ _("Video call: %(url)s", url=document.video_link) }}</p>
  {% endif %}
</header>
{% if document.description %}
<p>{{ document.description }}</p>
{% endif %}
{% if document.lines %}
{% set has_start_times = document.lines[0].start_time %}
{% set has_presenters = document.lines | selectattr("presenter") | first %}
{% set has_durations = document.lines | selectattr("duration") | first %}
<table>
  <thead>
    <tr>
      {% if has_start_times %}<th style="width:10%">{{ _("Time") }}</th>{% endif %}
      <th>{{ _("Item") }}</th>
      {% if has_presenters %}<th style="width:20%">{{ _("Presenter") }}</th>{% endif %}
      {% if has_durations %}<th style="width:14%">{{ _("Duration") }}</th>{% endif %}
    </tr>
  </thead>
  <tbody>
    {% for line in document.lines %}
    <tr>
      {% if has_start_times %}<td>{{ line.start_time }}</td>{% endif %}
      <td>
        <strong>{{ line.heading }}</strong>{% if line.is_deferred %} <em class="muted">{{ _("Deferred") }}</em>{% endif %}
        {% if line.open_tasks %}
        <ul>
          {% for task in line.open_tasks %}
          <li>{{ task }}</li>
          {% endfor %}
        </ul>
        {% endif %}
      </td>
      {% if has_presenters %}<td>{{ line.presenter or "" }}</td>{% endif %}
      {% if has_durations %}<td>{{ line.duration or "" }}</td>{% endif %}
    </tr>
    {% endfor %}
  </tbody>
</table>
{% else %}
<p class="muted">{{ _("The agenda has no items yet.") }}</p>
{% endif %}
{% if document.file_names %}
<h2>{{ _("Files") }}</h2>
<ul>
  {% for file_name in document.file_names %}
  <li>{{ file_name }}</li>
  {% endfor %}
</ul>
{% endif %}
{% endblock %}
