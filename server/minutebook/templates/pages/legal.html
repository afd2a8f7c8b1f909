{% extends "pages/layout.html" %}

{% block content %}
<article class="card card-accent">
  <h1>{{ self.title() }}</h1>
  {% block sections %}{% endblock %}
  <h2>{{ _("Contact") }}</h2>
  <p><a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
</article>
{% endblock %}
