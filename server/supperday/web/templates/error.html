{% extends "base.html" %}
{% from "macros.html" import icon %}
{% set not_found_hint = ("search", "Check that you have the whole link, or ask the organiser to send it again.") %}
{% set hints = {
  "page_not_found": not_found_hint,
  "event_not_found": not_found_hint,
  "event_removed": ("trash", "The organiser deleted it. Ask them if there’s a new plan."),
} %}

{% block title %}{{ message }}{% endblock %}

{% block body %}
{% if code in hints %}
{% set icon_name, hint = hints[code] %}
{# With this ID, it replaces an event page that is open. #}
<main class="message-page" id="page">
  <span class="icon-badge">{{ icon(icon_name) }}</span>
  <h1 id="page-error">{{ message }}</h1>
  <p>{{ hint }}</p>
  <a class="button button-primary" href="/">About Supperday</a>
</main>
{% else %}
<main class="message-page">
  <span class="icon-badge">{{ icon("alert") }}</span>
  <h1 id="page-error">{{ message }}</h1>
  <p>Reload this page to try again, with anything that you had typed.</p>
  <a class="button button-primary" href="/e/{{ slug | urlencode }}">Open the event</a>
</main>
{% endif %}
{% endblock %}
