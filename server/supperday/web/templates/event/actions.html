{% from "macros.html" import icon %}
<section class="card actions" id="actions" aria-label="More">
  <button class="action needs-script" type="button" data-copy="{{ event.share_url }}"
    data-success-message="Link copied" data-failure-hint="Here’s the link: {{ event.share_url }}">{{ icon("share") }} Copy the event’s link</button>
  {% if view.own_response %}
  <form method="post" action="{{ view.path }}/private-link">
    <button class="action">{{ icon("qr-code") }} Use on another device</button>
    <button class="action" name="target" value="app">{{ icon("phone") }} Open in the app</button>
  </form>
  <a class="action action-destructive" href="{{ view.path }}/leave" data-opens-dialog>{{ icon("exit") }} Leave</a>
  {% else %}
  <a class="action" href="{{ build_app_url(event.slug) }}">{{ icon("phone") }} Open in the app</a>
  {% endif %}
</section>
