{% macro overline(text) %}
<p class="muted" style="margin:0 0 4px;color:#5c656b;font-size:12px;line-height:16px;font-weight:600;letter-spacing:0.8px;text-transform:uppercase">{{ text }}</p>
{% endmacro %}

{% macro heading(text) %}
<h1 style="margin:0 0 8px;font-size:24px;line-height:29px">{{ text }}</h1>
{% endmacro %}

{% macro paragraph(text) %}
<p style="margin:0 0 12px">{{ multiline(text) }}</p>
{% endmacro %}

{% macro caption(text) %}
<p class="muted" style="margin:0 0 12px;color:#5c656b;font-size:14px;line-height:20px">{{ text }}</p>
{% endmacro %}

{% macro button(label, url) %}
<a class="button" href="{{ url }}" style="display:inline-block;padding:12px 20px;border-radius:10px;background:#0a7ea4;color:#ffffff;font-weight:600;text-decoration:none">{{ label }}</a>
{% endmacro %}

{% macro link(label, url) -%}
<a class="accent" href="{{ url }}" style="color:#076583">{{ label }}</a>
{%- endmacro %}

{# Outlook ignores white-space, so line breaks become <br>. #}
{% macro multiline(text) -%}
{% for line in text.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor %}
{%- endmacro %}
