{% extends "card_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Reset your password{% endblock %}
{% block content %}
  <div class="stack compact">
    <h1>Reset your password</h1>
    <p class="secondary">We’ll e-mail you a link to choose a new one.</p>
  </div>
  {% call ui.render_form("/forgot-password") %}
    {{ ui.render_field("email", "E-mail", "username", email) }}
    {{ ui.render_error() }}
    <button class="button">Send the link</button>
  {% endcall %}
  <a class="link" href="/sign-in">Back to sign in</a>
{% endblock %}
