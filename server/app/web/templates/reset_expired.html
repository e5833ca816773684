{% extends "card_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}This link has expired{% endblock %}
{% block content %}
  <div class="stack compact centered">
    <span class="badge red">{{ ui.render_icon("clock") }}</span>
    <h1>This link has expired</h1>
    <p class="secondary">Each link works once, within an hour.</p>
  </div>
  <a class="button" href="/forgot-password">Get a new link</a>
{% endblock %}
