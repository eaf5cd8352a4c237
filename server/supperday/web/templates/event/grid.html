{% from "macros.html" import avatar, event_day, icon, local_time %}
{% set dates = view.dates.values() | list %}
{% set date_keys = dates | map(attribute="key") | list %}
{% set rows = view.results.responses %}
{% set selected_dates = [view.event.confirmed_date] if view.event.confirmed_date else view.results.recommended_dates %}
{# On a phone, a longer name takes the avatar's space too. #}
{% set MAX_SHORT_NAME_LENGTH = 7 %}
{% set has_long_names = rows | map(attribute="display_name") | map("length") | select("gt", MAX_SHORT_NAME_LENGTH) | list %}
<div id="grid" data-fragment>
  <div class="grid{{ ' has-long-names' if has_long_names }}" role="group" aria-label="Answers by date" tabindex="0">
    {# The roles are explicit because some browsers drop them from a table laid out as flex rows. #}
    <table role="table" aria-label="Everyone’s answers">
      <thead role="rowgroup">
        <tr role="row">
          <th role="columnheader" scope="col"><span class="visually-hidden">Name</span></th>
          {% for date in dates %}
          <th role="columnheader" scope="col" id="column-{{ date.key }}">
            <a class="{{ 'is-selected' if date.tally.date in selected_dates }} {{ 'is-past' if date.is_past }}" href="{{ view.path }}/dates/{{ date.key }}" data-opens-dialog>
              {{- local_time(date, "{weekday}") }} <b>{{ local_time(date, "{dayOfMonth}") }}</b> {{ local_time(date, "{shortMonth}") }}
              {{ event_day(date) }}{{ icon("star", "Recommended") if date.is_recommended -}}
            </a>
          </th>
          {% endfor %}
        </tr>
      </thead>
      <tbody role="rowgroup">
        {% for row in rows %}
        {% set answers = row.answers %}
        <tr role="row">
          <th role="rowheader" scope="row">{{ avatar(row.display_name) }}
            {%- if row.id == view.own_response_id %}<strong>You</strong>{% else %}<bdi>{{ row.display_name }}</bdi>{% endif -%}
          </th>
          {%- for key in date_keys -%}
            {%- set answer = answers[key] if key in answers else "unanswered" -%}
            <td role="cell" class="{{ answer }}">{{ answer }}</td>
          {%- endfor -%}
        </tr>
        {% endfor %}
      </tbody>
      <tfoot role="rowgroup">
        {% for answer in ["yes", "maybe", "no"] %}
        <tr role="row">
          <th role="rowheader" scope="row">{{ answer | capitalize }}</th>
          {%- for date in dates %}<td role="cell">{{ date.tally | attr(answer ~ "_count") }}</td>{% endfor -%}
        </tr>
        {% endfor %}
        <tr role="row" class="score-row">
          <th role="rowheader" scope="row">Score</th>
          {%- for date in dates %}<td role="cell" class="{{ 'is-selected' if date.tally.date in selected_dates }}">{{ date.tally.score }}</td>{% endfor -%}
        </tr>
      </tfoot>
    </table>
  </div>
  <p class="caption grid-hint">
    Choose a date to see who said what.
    <span class="event-day-hint">Dates in brackets are in {{ format_zone_city(view.event.tz) }}.</span>
  </p>
</div>
