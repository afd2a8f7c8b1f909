{% extends "pages/message.html" %}

{% set icon_name, title, message = {
  "invalid": ("warning", _("This link does not work"), _("Part of it may be missing. Go back to the email and use its button, or copy the whole link.")),
  "expired": ("clock", _("Link expired, a new one has been sent"), _("Links work for 30 days. Look for the new one in your inbox or spam folder. We send one a day at most.")),
  "reassigned": ("person", _("This task has a new owner"), _("It was given to someone else, so there is nothing more for you to do.")),
  "deleted": ("trash", _("This task was deleted"), _("There is nothing more for you to do, and no more reminders about it will be sent.")),
  "too_large": ("warning", _("That comment is too long"), _("Go back, shorten it and send it again.")),
  "unavailable": ("warning", _("Something went wrong"), _("Nothing was changed. Please try again in a few minutes.")),
}[reason] %}

{% block content %}
{{ super() }}
{% if unsent_comment %}
<div class="card stack">
  <label for="unsent-comment">{{ _("Your comment was not sent. You can copy it from here.") }}</label>
  <textarea id="unsent-comment" rows="4" readonly dir="auto">{{ unsent_comment }}</textarea>
</div>
{% endif %}
{% endblock %}
