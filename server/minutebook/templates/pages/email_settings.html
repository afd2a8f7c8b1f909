{% extends "pages/action_layout.html" %}
{% from "pages/icons.html" import icon %}

{% macro setting(label, is_stopped, scope, stop_label) %}
<form class="card stack" method="post">
  <div class="task-header">
    <h2 class="setting-label">{{ label }}</h2>
    <span class="badge{% if not is_stopped %} badge-done{% endif %}">{{ _("Emails off") if is_stopped else _("Emails on") }}</span>
  </div>
  {% if is_stopped %}
  <button class="button" name="action" value="resume_{{ scope }}">{{ _("Turn emails back on") }}</button>
  {% else %}
  <button class="button button-secondary" name="action" value="stop_{{ scope }}">{{ stop_label }}</button>
  {% endif %}
</form>
{% endmacro %}

{% block title %}{{ _("Task emails") }}{% endblock %}

{% block content %}
<section class="card card-accent">
  <span class="icon-tile">{{ icon("mail") }}</span>
  <h1>{{ _("Task emails") }}</h1>
  <p class="muted">{{ _("Choose which reminders and task updates go to %(email)s. Agendas and minutes still arrive.", email=link.email) }}</p>
</section>
{% if task_title and not is_organization_stopped %}
{{ setting(task_title, is_task_stopped, "task", _("Stop emails for this task")) }}
{% endif %}
{% set organization_label = _("All tasks from %(organization)s", organization=link.organization.name) if link.organization.name else _("All tasks from this organization") %}
{{ setting(organization_label, is_organization_stopped, "organization", _("Stop all task emails")) }}
{% endblock %}

{% block footer %}
{% if task_title %}
<a href="{{ url_for('.show_task', **request.view_args) }}">{{ _("Back to the task") }}</a>
{% endif %}
{% endblock %}
