{% set status_messages = {
  "attending": "You have a seat at the table.",
  "maybe": "You said maybe, so you don’t have a seat yet.",
  "absent": "You aren’t in the head count.",
  "unanswered": "You left this date blank, so you don’t have a seat yet.",
} %}
<section class="card stack" id="rsvp" aria-labelledby="rsvp-title">
  {% if view.own_response and not event.is_past %}
  <header>
    <h2 id="rsvp-title">Are you coming, <bdi>{{ view.own_response.name }}</bdi>?</h2>
    <p class="muted" aria-live="polite">{{ status_messages[view.rsvp_status] }}</p>
  </header>
  <form class="button-row" id="rsvp-form" method="post" action="{{ view.path }}/rsvp">
    <button class="button rsvp-button yes" name="isAttending" value="true" aria-pressed="{{ (view.rsvp_status == 'attending') | lower }}">I’m coming</button>
    <button class="button rsvp-button no" name="isAttending" value="false" aria-pressed="{{ (view.rsvp_status == 'absent') | lower }}">I can’t make it</button>
  </form>
  <div>
    <form id="attendance-form" method="post" action="{{ view.path }}/attendance" data-success-message="Your guests and dietary needs are saved">
      {% include "event/attendance.html" %}
    </form>
    {% include "event/closed_answers.html" %}
  </div>
  {% else %}
  <header>
    <h2 id="rsvp-title">Answers are closed</h2>
    <p class="muted">
      {% if event.is_past %}
      This date has passed. You can still see the results.
      {% else %}
      The date is set. If you’d like to come, let <bdi>{{ event.organizer_name }}</bdi> know.
      {% endif %}
    </p>
  </header>
  {% if view.own_response %}{% include "event/closed_answers.html" %}{% endif %}
  {% endif %}
</section>
