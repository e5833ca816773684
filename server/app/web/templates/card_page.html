{% extends "base.html" %}
{% block body %}
<body class="gradient card-page">
  <div class="stack">
    <header class="stack centered">
      <span class="star logo" aria-hidden="true">a</span>
      <p class="wordmark" lang="tr">Adım</p>
      <p class="tagline">Turkish, one step at a time</p>
    </header>
    <main class="card stack">{% block content %}{% endblock %}</main>
  </div>
</body>
{% endblock %}
