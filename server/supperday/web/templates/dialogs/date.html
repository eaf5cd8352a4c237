{% extends "dialogs/base.html" %}
{% from "macros.html" import avatar, event_day, local_time, viewer_city %}
{% block title %}{{ format_instant(date.starts_at, "{longDay}") }}{% endblock %}
{% block heading %}{{ local_time(date, "{longDay}") }}{% endblock %}
{% block description %}
{{ local_time(date, "{time}") }} {{ viewer_city(view.event.tz) }} time · Score {{ date.tally.score }}
{{- " · Recommended" if date.is_recommended }}{{ " · Passed" if date.is_past }}
{{ event_day(date, view.event.tz) }}
{% endblock %}
{% block content %}
{% for answer in ["yes", "maybe", "no", "unanswered"] %}
  {% for row in view.results.responses if row.answers.get(date.key, "unanswered") == answer %}
    {% if loop.first %}
<div class="answer-group">
  <h2 class="chip {{ answer }}" id="group-{{ answer }}">{{ answer | capitalize }} · {{ loop.length }}</h2>
  <ul aria-labelledby="group-{{ answer }}">
    {% endif %}
    <li>{{ avatar(row.display_name) }}<bdi>{{ "You" if row.id == view.own_response_id else row.display_name }}</bdi></li>
    {% if loop.last %}
  </ul>
</div>
    {% endif %}
  {% endfor %}
{% endfor %}
{% endblock %}
{% block close_label %}Done{% endblock %}
