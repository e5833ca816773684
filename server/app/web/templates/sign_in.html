{% extends "card_page.html" %}
{% import "macros.html" as ui with context %}
{% set notices = {
  "signed-out": "You have signed out.",
  "password-changed": "Your password has been changed. Sign in with it here and on your phone.",
  "deleted": "Your profile has been deleted. The progress on your phone is still there.",
} %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <div class="stack compact">
    <h1>Sign in</h1>
    <p class="secondary">Use the profile you made in the app.</p>
  </div>
  {% if notice in notices %}<p class="message" role="status">{{ notices[notice] }}</p>{% endif %}
  {% call ui.render_form("/sign-in") %}
    {{ ui.render_field("email", "E-mail", "username", email) }}
    {{ ui.render_field("password", "Password", "current-password") }}
    {{ ui.render_error() }}
    <button class="button">Sign in</button>
  {% endcall %}
  <a class="link" href="/forgot-password">Forgotten your password?</a>
{% endblock %}
