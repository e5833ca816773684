<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Adım</title>
    <link rel="icon" href="/static/star.svg">
    <link rel="stylesheet" href="/static/theme.css">
    <link rel="stylesheet" href="/static/site.css">
    {% if has_fonts %}<link rel="stylesheet" href="/static/fonts.css">{% endif %}
  </head>
  {% block body %}{% endblock %}
</html>
