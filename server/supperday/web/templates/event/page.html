{% extends "base.html" %}
{% from "macros.html" import icon, link_preview, viewer_city %}
{% set event = view.details %}
{% set confirmed_date = view.dates.get(event.confirmed_date) %}
{% set can_answer = not confirmed_date and not view.is_expired and (view.own_response or not event.is_full) %}

{% block title %}{{ event.title }}{% endblock %}

{% block head %}
{% if confirmed_date %}
  {% set dates = "Confirmed for " ~ format_instant(confirmed_date.starts_at, "{day}, {time}") %}
{% else %}
  {% set dates = format_date_range(event.start_date, event.end_date) ~ ", " ~ event.meet_time %}
{% endif %}
{% set description = event.place ~ " · " ~ dates ~ " " ~ format_zone_city(event.tz) ~ " time" %}
{{ link_preview(event.title, description, event.share_url, view.public_url, event.cover_id) }}
<script type="module" src="{{ get_asset_path('web/main.ts') }}"></script>
{% endblock %}

{% block header %}
<button class="button zone-button needs-script" id="time-settings-button" type="button" aria-haspopup="dialog">
  {{ icon("globe") }}
  <span><span class="wide-only">Shown in </span>{{ viewer_city(event.tz) }} time</span>
  {{ icon("chevron-down") }}
</button>
{% endblock %}

{% block body %}
<main class="event-page{{ ' is-confirmed' if confirmed_date }}" id="page" data-revision="{{ event.revision }}"
  data-today="{{ view.today }}" data-slug="{{ event.slug }}" data-zone="{{ event.tz }}">
  {% if page_error | default(none) %}
  <div class="notice notice-error" id="page-error" role="alert">{{ icon("alert") }}<p>{{ page_error }}</p></div>
  {% endif %}
  {% if confirmed_date %}
  <p class="ticket-heading" id="ticket-heading">{{ "That was a date!" if event.is_past else "It’s a date!" }}</p>
  {% endif %}
  <div class="column" id="event-column">
    {% if confirmed_date %}
      {% include "event/ticket.html" %}
      {% include "event/rsvp.html" %}
    {% else %}
      {% include "event/invitation.html" %}
    {% endif %}
  </div>
  <div class="column" id="group-column">
    {% include "event/results.html" %}
    {% include "event/menu.html" %}
    {% include "event/actions.html" %}
  </div>
</main>
{% include "event/overlays.html" %}
{% endblock %}
