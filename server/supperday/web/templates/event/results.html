{% from "macros.html" import event_day, icon, local_time, viewer_city %}
{# A grid with more cells than this would delay the first paint, so the script fetches it. #}
{% set MAX_INLINE_CELL_COUNT = 200 %}
{% set best_date = view.dates.get(view.results.recommended_dates | first | default(none)) %}
<section class="column" id="results" aria-labelledby="results-title" tabindex="-1">
  {% if event.response_count and not confirmed_date and not view.is_expired %}
    {% if best_date %}
  <a class="recommendation" id="recommendation" href="{{ view.path }}/dates/{{ best_date.key }}" data-opens-dialog>
    {{ icon("star") }}
    <p>
      Best date so far · {{ best_date.tally.yes_count }} yes{{ ", %d maybe" % best_date.tally.maybe_count if best_date.tally.maybe_count }}
      <strong>{{ local_time(best_date, "{longDay}") }}</strong>
      {{ event_day(best_date, event.tz) }}
    </p>
    {{ icon("chevron-forward") }}
  </a>
    {% else %}
  <div class="recommendation">
    {{ icon("calendar") }}
      {% if view.results.responses | selectattr("answers") | list %}
    <p>Waiting for a yes or a maybe <strong>No date works yet</strong></p>
      {% else %}
    <p>The best date will show here <strong>Waiting for answers</strong></p>
      {% endif %}
  </div>
    {% endif %}
  {% endif %}
  <div class="card results-card" id="results-card">
    <header class="card-header">
      <h2 id="results-title">Results</h2>
      <p class="muted">{{ format_count(event.response_count, "answer") }} · {{ viewer_city(event.tz) }} time</p>
    </header>
    {% if not event.response_count %}
    <div class="empty-state">
      <span class="icon-badge">{{ icon("people") }}</span>
      <p>{{ "No one answered" if view.is_expired or confirmed_date else "No answers yet — share the link" }}</p>
    </div>
    {% elif has_inline_grid | default(false) or event.response_count * view.dates | length <= MAX_INLINE_CELL_COUNT %}
      {% include "event/grid.html" %}
    {% else %}
    <div id="grid" data-deferred>
      <div class="grid-skeleton needs-script" role="img" aria-label="Loading the answers"></div>
      <noscript><a class="button" href="{{ view.path }}?grid=inline#results">Show everyone’s answers</a></noscript>
    </div>
    {% endif %}
    {% if can_answer and event.response_count %}
    <a class="button narrow-only" id="answer-form-link" href="#answer-form">{{ "Edit my answers" if view.own_response else "Add my answers" }}</a>
    {% endif %}
  </div>
</section>
