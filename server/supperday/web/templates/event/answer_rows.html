{% from "macros.html" import event_day, icon, local_time %}
{% for date in view.dates.values() %}
{% set own_answer = values.answers.get(date.key) %}
<div class="answer-row" id="answer-{{ date.key }}">
  <div>
    <p class="answer-day" id="day-{{ date.key }}">{{ local_time(date, "{day}") }}</p>
    <p class="caption">
      {{ local_time(date, "{time}") }}
      {% if date.is_past %}· Passed{% elif event.response_count %}· {{ date.tally.yes_count }} yes{% endif %}
      {{ icon("star", "Recommended") if date.is_recommended }}{{ event_day(date, event.tz) }}
    </p>
  </div>
  <div class="answer-toggle" role="radiogroup" aria-labelledby="day-{{ date.key }}">
    {% for answer in ["yes", "maybe", "no"] %}
    <label class="{{ answer }}"><input type="radio" id="{{ id_prefix | default("") }}{{ answer }}-{{ date.key }}" name="{{ date.key }}" value="{{ answer }}"
      {{- " checked" if answer == own_answer }}>{{ answer | capitalize }}</label>
    {% endfor %}
    {# With the script, choosing the selected answer again clears it. #}
    <noscript><label class="clear-answer"><input type="radio" name="{{ date.key }}" value="">Clear</label></noscript>
  </div>
</div>
{% endfor %}
