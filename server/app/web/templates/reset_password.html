{% extends "card_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
  <div class="stack compact">
    <h1>Choose a new password</h1>
    <p class="secondary">
      This signs <strong>{{ user.email }}</strong> out on every device. Your progress is kept.
    </p>
  </div>
  {% call ui.render_form("/reset-password") %}
    <input type="hidden" name="token" value="{{ token }}">
    <input hidden autocomplete="username" value="{{ user.email }}">
    {% set min_length = limits.MIN_PASSWORD_LENGTH %}
    {% set label = "New password (" ~ min_length ~ " or more characters)" %}
    {{ ui.render_field("password", label, "new-password", min_length=min_length) }}
    {{ ui.render_error() }}
    <button class="button">Change password</button>
  {% endcall %}
{% endblock %}
