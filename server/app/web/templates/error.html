{% extends "card_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}That didn’t work{% endblock %}
{% block content %}
  <div class="stack compact centered">
    <span class="badge red">{{ ui.render_icon("alert") }}</span>
    <h1>That didn’t work</h1>
    <p class="secondary">{{ error }}</p>
  </div>
  <a class="button" href="/">Go to my progress</a>
{% endblock %}
