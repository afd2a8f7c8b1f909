{% extends "pages/action_layout.html" %}
{% from "pages/icons.html" import icon %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<section class="card card-accent">
  <span class="icon-tile">{{ icon(icon_name | default("warning")) }}</span>
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</section>
{% endblock %}
