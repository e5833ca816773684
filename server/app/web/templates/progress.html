{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% macro format_date(date) %}{{ date.day }} {{ date.strftime("%B %Y") }}{% endmacro %}
{% macro render_stat(icon, value, label) %}
  <li><strong class="row">{{ ui.render_icon(icon) }}{{ value | thousands }}</strong> {{ label }}</li>
{% endmacro %}
{% block title %}Your progress{% endblock %}
{% block body %}
<body>
  <header class="gradient progress-header">
    <div class="column stack">
      <div class="row">
        <span class="star logo" aria-hidden="true">a</span>
        <div>
          <h1>Your progress</h1>
          {% if summary %}<p>Last synced {{ format_date(summary.date) }}</p>{% endif %}
        </div>
      </div>
      {% if summary %}
        <ul class="stats">
          {{ render_stat("flame", summary.streak, "Day streak") }}
          {{ render_stat("bolt", summary.total_xp, "Total XP") }}
          {{ render_stat("cards", summary.word_count, "Words") }}
        </ul>
      {% endif %}
    </div>
  </header>
  <main class="column stack progress-content">
    {% if summary %}
      <section class="card stack">
        <div class="row">
          <span class="star" aria-hidden="true">{{ summary.level or ui.render_icon("trophy") }}</span>
          <div>
            <h2>{{ "Level " ~ summary.level if summary.level else "Course complete" }}</h2>
            <p class="secondary">
              {{ summary.lesson_count | thousands }} of {{ summary.total_lesson_count | thousands }} lessons done
            </p>
          </div>
        </div>
        <progress aria-label="Lessons done" value="{{ summary.lesson_count }}"
          max="{{ summary.total_lesson_count }}"></progress>
      </section>
      <section class="card stack compact">
        <div class="row spread">
          <h2>Study calendar</h2>
          <p class="caption">Last 17 weeks</p>
        </div>
        <div class="calendar" role="img"
          aria-label="Days studied: {{ calendar | selectattr('xp') | list | length }}">
          {% for day in calendar %}
            <span class="day {{ day.heat_level }}" title="{{ format_date(day.date) }}: {{ day.xp }} XP"></span>
          {% endfor %}
        </div>
        <ul class="legend caption">
          <li><span class="day partial"></span>Some XP</li>
          <li><span class="day met"></span>Goal met</li>
          <li><span class="day doubled"></span>Doubled</li>
        </ul>
      </section>
    {% else %}
      <section class="card stack compact centered">
        <span class="badge">{{ ui.render_icon("phone") }}</span>
        <h2>Nothing to show yet</h2>
        <p class="secondary">
          In the app, open Me, then Settings, then Profile &amp; Sync, and tap Sync now.
        </p>
      </section>
    {% endif %}
    <section class="card stack">
      <div>
        <h2>Profile</h2>
        <p class="secondary">{{ user.email }}</p>
      </div>
      {% call ui.render_form("/sign-out") %}
        <button class="button outline">Sign out</button>
      {% endcall %}
      <a class="link red" href="/delete-profile">Delete profile</a>
    </section>
  </main>
</body>
{% endblock %}
