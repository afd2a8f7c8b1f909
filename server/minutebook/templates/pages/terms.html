{% extends "pages/legal.html" %}

{% block title %}{{ _("Terms of use") }}{% endblock %}

{% block sections %}
<p class="muted">{{ _("These terms are between you and the operator of this Minutebook server, whose address is below.") }}</p>

<h2>{{ _("Your account") }}</h2>
<p>{{ _("Use an email address that is yours and keep your password to yourself. You can export your data or delete your account in Settings at any time.") }}</p>

<h2>{{ _("Free, trial and Pro") }}</h2>
<p>{{ _("Taking part in meetings is free. Creating meetings needs Pro or the free trial, which lasts 30 days and is available once per email address.") }}</p>
<p>{{ _("The trial ends by itself and nothing is charged. Your existing meetings can still be run, finished and sent.") }}</p>
<p>{{ _("A purchase serves one account. Its price, payment and refunds follow the terms of the store or operator that sold it.") }}</p>

<h2>{{ _("Your content") }}</h2>
<p>{{ _("What you write and upload stays yours. You allow the operator to store it, show it to the people you share it with and email it to them.") }}</p>
<p>{{ _("Add only people who expect to hear from you, and nothing unlawful. Each plan has a daily email limit. The operator may close an account that is used for spam or abuse.") }}</p>

<h2>{{ _("No guarantee") }}</h2>
<p>{{ _("The service is provided as it is and may be interrupted. Check minutes before you send them, and keep your own copy of any record that you are required to keep.") }}</p>
{% endblock %}
