{% extends "pages/action_layout.html" %}
{% from "pages/icons.html" import icon %}

{% set task = card.task %}
{% set is_owner = task.owner_email == link.email %}
{% set is_creator = task.creator and task.creator.email == link.email %}
{% set saved_action = request.args.saved %}
{% set page_url = url_for(".show_task", **request.view_args) %}

{% macro notice(text) %}
<p class="notice" role="status">{{ icon("check") }}{{ text }}</p>
{% endmacro %}

{% macro error(action) %}
{% if action in errors %}
<p class="error" id="{{ action }}-error" role="alert">{{ errors[action] }}</p>
{% endif %}
{% endmacro %}

{% macro error_attributes(action) %}
{% if action in errors %} aria-invalid="true" aria-describedby="{{ action }}-error" autofocus{% endif %}
{% endmacro %}

{% block title %}{{ task.title }}{% endblock %}

{% block content %}
{% if saved_action == "status" and task.status == "done" %}
{{ notice(_("Marked as done. Thank you!")) }}
{% elif saved_action == "status" %}
{{ notice(_("The status is saved.")) }}
{% elif saved_action == "due_date" %}
{{ notice(_("The new date is saved.")) }}
{% endif %}

<section class="card card-accent task task-{{ task.status }}">
  <div class="task-header">
    <p class="overline">{{ card.format_ownership(link.email) }}</p>
    <span class="badge badge-{{ task.status }}">{{ card.format_status() }}</span>
  </div>
  <h1 dir="auto">{{ task.title }}</h1>
  <p class="muted">
    <span{% if card.is_overdue %} class="overdue"{% endif %}>{{ card.format_due_date() }}</span>
    {% if task.meeting %}<br>{{ _("From %(meeting)s", meeting=task.meeting.title) }}{% endif %}
  </p>
  {% if task.description %}
  <p class="user-text" dir="auto">{{ task.description | urlize(rel="noreferrer") }}</p>
  {% endif %}
  <form class="stack" method="post" action="{{ page_url }}">
    <input type="hidden" name="action" value="status">
    {% if card.is_active %}
    <button class="button" name="status" value="done">{{ icon("check") }}{{ _("Mark as done") }}</button>
    {% else %}
    <button class="button button-secondary" name="status" value="open">{{ _("Reopen task") }}</button>
    {% endif %}
    {% if task.status == "open" and is_owner %}
    <button class="button button-secondary" name="status" value="inProgress">{{ _("I’m working on it") }}</button>
    {% endif %}
    {{ error("status") }}
  </form>
</section>

{% if card.is_active or "due_date" in errors %}
<form class="card stack" method="post" action="{{ page_url }}">
  <input type="hidden" name="action" value="due_date">
  <label for="due-date">{{ _("Need more time?") if task.due_date and is_owner else _("Due date") }}</label>
  {{ error("due_date") }}
  <div class="inline-fields">
    <input id="due-date" type="date" name="due_date" required value="{{ request.form.get('due_date', task.due_date or '') }}"{{ error_attributes("due_date") }}>
    <button class="button button-secondary">{{ _("Change date") if task.due_date else _("Set date") }}</button>
  </div>
</form>
{% endif %}

{% if comments %}
<h2 class="overline section-label">{{ _("Comments") }}</h2>
<ol class="card comments">
  {% for comment in comments %}
  {% set author_name = (comment.author.name or comment.author.email) if comment.author else _("Deleted account") %}
  {% set is_own = comment.author and comment.author.email == link.email %}
  <li>
    <span class="avatar{% if is_own %} avatar-own{% endif %}" aria-hidden="true">{{ author_name[0] | upper }}</span>
    <div>
      <p class="comment-header">
        <strong>{{ _("You") if is_own else author_name }}</strong>
        <time class="muted" datetime="{{ comment.created_at.isoformat(timespec='seconds') }}">{{ comment.created_at.astimezone(time_zone).date() | format_short_date }}, {{ comment.created_at | format_local_time(time_zone.key) }}</time>
        {% if comment.via == "email" %}<span class="badge">{{ _("via email") }}</span>{% endif %}
      </p>
      <p class="user-text" dir="auto">{{ comment.body | urlize(rel="noreferrer") }}</p>
    </div>
  </li>
  {% endfor %}
</ol>
{% endif %}

<form class="card stack" id="comment" method="post" action="{{ page_url }}">
  {% if saved_action == "comment" %}{{ notice(_("Your comment is saved.")) }}{% endif %}
  <input type="hidden" name="action" value="comment">
  <input type="hidden" name="form_id" value="{{ form_id }}">
  <label for="comment-body">{{ _("Comment") }}</label>
  {{ error("comment") }}
  {% set reader_name = card.owner_name if not is_owner else (none if is_creator else card.creator_name) %}
  {# There is no maxlength, since browsers would cut pasted text without saying so. #}
  <textarea id="comment-body" name="body" rows="3" required dir="auto" placeholder="{{ _('%(name)s will get your comment by email', name=reader_name) if reader_name else _('Write a comment') }}"{{ error_attributes("comment") }}>{{ request.form.body }}</textarea>
  <button class="button button-secondary">{{ _("Send comment") }}</button>
</form>
{% endblock %}

{% block footer %}
{% set is_stopped = is_task_stopped or is_organization_stopped %}
{{ _("Emails about this task are off") if is_stopped else _("No account needed") }} ·
<a href="{{ url_for('.show_email_settings', **request.view_args) }}">{{ _("Turn them back on") if is_stopped else _("Stop emails") }}</a>
{% endblock %}
