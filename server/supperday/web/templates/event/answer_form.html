{% from "macros.html" import field_attributes, field_error, icon, viewer_city %}
{% set own_response = view.own_response %}
<form class="stack" id="answer-form" method="post" action="{{ view.path }}/response" novalidate autocomplete="off"
  data-success-message="Your answers are saved" data-success-target="results"
  data-date-range="{{ event.start_date }}/{{ event.end_date }}" data-dates-changed-message="{{ DATES_CHANGED_MESSAGE }}">
  {% if own_response and own_response.answers %}
  <p class="chip yes" id="answered-as"><span>You’ve answered as <bdi>{{ own_response.name }}</bdi></span></p>
  {% elif own_response %}
  {# A response loses every answer only when the range moves. #}
  <div class="notice notice-warning" id="dates-changed">{{ icon("calendar") }}<p>{{ DATES_CHANGED_MESSAGE }}</p></div>
  {% endif %}
  <div class="field">
    <label for="name">Your name</label>
    {# No maxlength: it counts UTF-16 units, and the limit is in code points. #}
    <input class="text-input" {{ field_attributes("name", field_errors) }} value="{{ values.name }}" required
      autocomplete="given-name" autocapitalize="words" data-other-names='{{ view.other_names | tojson }}'>
    {{ field_error("name", field_errors) }}
    <div aria-live="polite">
      <div class="notice notice-warning" id="duplicate-name" hidden>
        {{ icon("people") }}
        <p>
          <strong>Someone with that name has already answered.</strong>
          If that was you, choose “Use on another device” where you answered. If not, carry on.
        </p>
      </div>
    </div>
    {% if own_response and view.get_display_name(own_response) != own_response.name %}
    <p class="caption">Someone else has this name too, so you appear as <bdi>{{ view.get_display_name(own_response) }}</bdi>.</p>
    {% endif %}
  </div>

  <div id="answers" role="group" aria-labelledby="answers-title" aria-describedby="answers-error" tabindex="-1"
    {{- " autofocus" if "answers" in field_errors }}>
    <div class="answers-header">
      <h2 id="answers-title">When can you come?</h2>
      <p class="caption">{{ viewer_city(event.tz) }} time</p>
      <div class="set-all needs-script" role="group" aria-labelledby="set-all-label">
        <span id="set-all-label">Set all</span>
        {% for answer in ["yes", "maybe", "no", ""] %}
        <button type="button" value="{{ answer }}">{{ answer | capitalize or "Clear" }}</button>
        {% endfor %}
      </div>
    </div>
    {{ field_error("answers", field_errors) }}
    {% include "event/answer_rows.html" %}
  </div>

  {% include "event/attendance.html" %}

  <div class="submit-bar">
    <p class="needs-script">
      <strong><span id="answered-count">{{ values.answers | length }}</span> of {{ view.dates | length }}</strong> answered
    </p>
    <button class="button button-primary" id="submit-answers">Submit</button>
  </div>
</form>
