{% macro render_icon(name) -%}
  {% set paths = {
    "alert": "M12 4l9 16H3zM12 10v4M12 17v.01",
    "bolt": "M13 3L6 13.5h5L10 21l8-11h-5.5z",
    "cards": "M4 11h16v9H4zM6 7h12M8 3.5h8",
    "clock": "M12 3a9 9 0 100 18 9 9 0 000-18zM12 7v5l3 2",
    "flame": "M11 3c1 3 7 6 7 12a6 6 0 01-12 0c0-2 1-4 2-5l2 2c1-3 1-6 1-9z",
    "mail": "M3 6h18v13H3zM3 7l9 7 9-7",
    "phone": "M7 3h10v18H7zM11 17.5h2",
    "trash": "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5",
    "trophy": "M7 4h10v6a5 5 0 01-10 0zM7 6H4v2l3 3M17 6h3v2l-3 3M12 15v5M8 20h8",
  } -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{%- endmacro %}

{% macro render_form(action) -%}
  <form class="stack" method="post" action="{{ action }}">
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    {{ caller() }}
  </form>
{%- endmacro %}

{% macro render_field(name, label, autocomplete, value="", min_length=1) -%}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <input id="{{ name }}" name="{{ name }}" type="{{ name }}" value="{{ value }}" required
      autocomplete="{{ autocomplete }}" minlength="{{ min_length }}"
      {% if error %}aria-describedby="error"{% endif %}>
  </div>
{%- endmacro %}

{% macro render_error() -%}
  {% if error %}<p id="error" class="message red" role="alert">{{ error }}</p>{% endif %}
{%- endmacro %}
