{% extends "card_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Delete your profile?{% endblock %}
{% block content %}
  <div class="stack compact centered">
    <span class="badge red">{{ ui.render_icon("trash") }}</span>
    <h1>Delete your profile?</h1>
    <p class="secondary">
      Everything stored online for <strong>{{ user.email }}</strong> will be deleted for good. The
      progress on your phone stays.
    </p>
  </div>
  {% call ui.render_form("/delete-profile") %}
    <input hidden autocomplete="username" value="{{ user.email }}">
    {{ ui.render_field("password", "Password", "current-password") }}
    {{ ui.render_error() }}
    <button class="button red">Delete profile</button>
  {% endcall %}
  <a class="link" href="/">Keep my profile</a>
{% endblock %}
