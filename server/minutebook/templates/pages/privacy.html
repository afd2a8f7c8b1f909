{% extends "pages/legal.html" %}

{% block title %}{{ _("Privacy policy") }}{% endblock %}

{% block sections %}
<p class="muted">{{ _("Minutebook has no advertising, analytics or tracking. Your data is kept by the operator of this server, whose address is below.") }}</p>

<h2>{{ _("What the server stores") }}</h2>
<p>{{ _("Your email address, name, plan and reminder setting, a hash of your password, when each session was last used, and the reference of any purchase. It never receives payment details.") }}</p>
<p>{{ _("Your organizations, meetings, agendas, notes, minutes, tasks, comments, templates and files, the names and addresses of the people in them, and a record of the emails sent.") }}</p>
<p>{{ _("To stop password guessing, a failed sign-in leaves a hash of the email address and of the IP address for up to two hours.") }}</p>

<h2>{{ _("Who sees it") }}</h2>
<p>{{ _("A meeting is visible to its organizer and participants, and a private note only to its author. A task is visible to its owner, its creator and the people in its meetings; a task created outside a meeting is visible to your team.") }}</p>
<p>{{ _("The operator, and the hosting and email providers that the operator uses, handle the data to run the service. It is not end-to-end encrypted.") }}</p>

<h2>{{ _("On your phone") }}</h2>
<p>{{ _("The app keeps a copy of recent meetings and tasks so that it works offline. Signing out erases that copy.") }}</p>
<p>{{ _("Your calendar is read only when you import an event, and only the details of the meeting that you save reach the server.") }}</p>

<h2>{{ _("Exporting and deleting") }}</h2>
<p>{{ _("You can export your data or delete your account in Settings. Meetings that you finished with other account holders, and minutes that were already sent, stay with those people.") }}</p>
<p>{{ _("In the meetings and tasks that stay, deletion removes your name and address as participant, author and task owner. Text that people typed, the files that you added there and minutes that were already sent remain as they are.") }}</p>
<p>{{ _("If you stopped task emails through a link, your address is kept with that choice so that they stay stopped.") }}</p>
<p>{{ _("If you had a free trial, a hash of your email address is kept after deletion so that the trial is given only once.") }}</p>
<p>{{ _("If you get emails about a task and have no account, the link in each email lets you stop them.") }}</p>
{% endblock %}
