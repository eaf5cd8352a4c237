{% macro icon(name, label=none) -%}
<span class="icon icon-{{ name }}"{% if label %} role="img" aria-label="{{ label }}"{% endif %}></span>
{%- endmacro %}

{% macro avatar(name) -%}
<span class="avatar avatar-{{ get_avatar_color_index(name) }}" aria-hidden="true">{{ get_initial(name) }}</span>
{%- endmacro %}

{% macro cover(cover_id) -%}
<img class="cover" src="{{ get_asset_path('assets/covers/' ~ cover_id ~ '.svg') }}" alt="" width="400" height="300">
{%- endmacro %}

{# The script fills `pattern` again in the viewer's zone. #}
{% macro local_time(date, pattern) -%}
<time datetime="{{ date.starts_at.isoformat() }}" data-pattern="{{ pattern }}">{{ format_instant(date.starts_at, pattern) }}</time>
{%- endmacro %}

{# Empty unless the viewer's zone shifts the calendar day. #}
{% macro event_day(date, tz=none) -%}
<time class="event-day" datetime="{{ date.starts_at.isoformat() }}" data-pattern="{eventDay}{{ ' in ' ~ format_zone_city(tz) if tz }}"></time>
{%- endmacro %}

{% macro viewer_city(tz) -%}
<span data-viewer-city>{{ format_zone_city(tz) }}</span>
{%- endmacro %}

{% macro field_attributes(name, field_errors) -%}
id="{{ name }}" name="{{ name }}" dir="auto" aria-describedby="{{ name }}-error"
{%- if name in field_errors %} aria-invalid="true" autofocus{% endif %}
{%- endmacro %}

{% macro field_error(name, field_errors) -%}
<p class="field-error" id="{{ name }}-error" aria-live="polite">{{ field_errors.get(name, "") }}</p>
{%- endmacro %}

{% macro notice(icon_name, title, class="") -%}
<div class="notice {{ class }}">
  {{ icon(icon_name) }}
  <p><strong>{{ title }}</strong> {{ caller() }}</p>
</div>
{%- endmacro %}

{% macro link_preview(title, description, url, public_url, cover_id) -%}
<meta name="description" content="{{ description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Supperday">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:url" content="{{ url }}">
<meta property="og:image" content="{{ public_url }}{{ get_asset_path('assets/covers/' ~ cover_id ~ '.png') }}">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="900">
<meta name="twitter:card" content="summary_large_image">
{%- endmacro %}
