{% set paths = {
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3.5 2",
  "mail": "M4 6h16v12H4zM4 7l8 6 8-6",
  "person": "M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM5 20c0-6.5 14-6.5 14 0",
  "trash": "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13",
  "warning": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5v5.5M12 16.5v.01",
} %}

{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{%- endmacro %}
