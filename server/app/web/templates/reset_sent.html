{% extends "card_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Check your e-mail{% endblock %}
{% block content %}
  <div class="stack compact centered">
    <span class="badge">{{ ui.render_icon("mail") }}</span>
    <h1>Check your e-mail</h1>
    <p class="secondary">
      If that address has a profile, a link is on its way. It works once, within an hour.
    </p>
  </div>
  <a class="button" href="/sign-in">Back to sign in</a>
{% endblock %}
