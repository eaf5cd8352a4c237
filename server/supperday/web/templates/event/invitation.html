{% from "macros.html" import cover, icon, notice %}
<section class="card invitation" id="invitation" aria-labelledby="event-title">
  {{ cover(event.cover_id) }}
  {% if event.response_count %}
  <a class="button results-link narrow-only" href="#results">See results</a>
  {% endif %}
  <header>
    <h1 id="event-title"><bdi>{{ event.title }}</bdi></h1>
    <p class="muted">
      <bdi>{{ event.organizer_name }}</bdi> invites you to
      <a class="text-link" href="{{ build_directions_url(event.place) }}" target="_blank" title="Directions"><bdi>{{ event.place }}</bdi></a>
    </p>
    {% if event.reply_by_date and not view.is_expired %}
    <p class="chip chip-warning">
      {{ icon("time") }}
      {% if event.reply_by_date < view.today %}
      Replies were due {{ format_day(event.reply_by_date) }}
      {% else %}
      Reply by {{ format_day(event.reply_by_date) }}
      {% endif %}
    </p>
    {% endif %}
  </header>
  {% if can_answer %}
    {% include "event/answer_form.html" %}
  {% elif view.is_expired %}
    {% call notice("time", "This event’s dates have passed") %}
      No date was confirmed for {{ format_date_range(event.start_date, event.end_date) }}. You can still see the results.
    {% endcall %}
    {% if view.own_response %}{% include "event/closed_answers.html" %}{% endif %}
  {% else %}
    {% call notice("people", "This event is full") %}
      {{ event.response_count }} people have answered. If you’d like to come, let <bdi>{{ event.organizer_name }}</bdi> know.
    {% endcall %}
  {% endif %}
</section>
