{% from "macros.html" import avatar, cover, event_day, icon, local_time, viewer_city %}
<section class="card ticket" id="ticket" aria-labelledby="event-title">
  <header>
    {{ cover(event.cover_id) }}
    <div>
      <p class="ticket-date">{{ local_time(confirmed_date, "{day}, {time}") }}</p>
      <h1 id="event-title"><bdi>{{ event.title }}</bdi></h1>
      <p>
        {{ viewer_city(event.tz) }} time ·
        <time datetime="{{ confirmed_date.starts_at.isoformat() }}" data-relative-day>{{ format_relative_day(event.confirmed_date, view.today) }}</time>
        {{ event_day(confirmed_date, event.tz) }}
      </p>
    </div>
  </header>
  <div>
    <a class="ticket-row" href="{{ build_directions_url(event.place) }}" target="_blank">
      <span class="icon-badge">{{ icon("location") }}</span>
      <span><strong><bdi>{{ event.place }}</bdi></strong> <span class="caption">Directions</span></span>
      {{ icon("chevron-forward") }}
    </a>
    <div class="ticket-row">
      <span class="icon-badge">{{ icon("people") }}</span>
      <span>
        <strong>{{ "Table for " ~ event.head_count.total if event.head_count.total else "No one has said yes yet" }}</strong>
        <span class="caption">{{ format_head_count(event.head_count) }}</span>
      </span>
    </div>
    <a class="ticket-row narrow-only" href="#menu">
      <span class="icon-badge">{{ icon("restaurant") }}</span>
      <span><strong>Menu</strong> {% include "event/menu_summary.html" %}</span>
      {{ icon("chevron-forward") }}
    </a>
    <a class="ticket-row narrow-only" href="#results">
      <span class="icon-badge">{{ icon("grid") }}</span>
      <span><strong>Results</strong> <span class="caption">{{ format_count(event.response_count, "answer") }}</span></span>
      <span class="avatar-stack">{% for row in view.results.responses[:3] %}{{ avatar(row.display_name) }}{% endfor %}</span>
      {{ icon("chevron-forward") }}
    </a>
  </div>
  {% if not event.is_past %}
  <div class="calendar-links">
    <a class="button button-primary" href="/events/{{ event.slug }}/calendar.ics">{{ icon("calendar") }} Add to calendar</a>
    <a class="button button-compact" href="{{ build_google_calendar_url(view.calendar_entry) }}" target="_blank">Google Calendar</a>
    <a class="button button-compact" href="{{ build_outlook_calendar_url(view.calendar_entry) }}" target="_blank">Outlook</a>
  </div>
  {% endif %}
</section>
