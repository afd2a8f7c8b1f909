{% extends "pages/layout.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<section class="card card-accent">
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</section>
{% endblock %}
