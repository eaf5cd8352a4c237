{# Elements that the script owns. They are outside <main>, so a refresh leaves them alone. #}
{% from "macros.html" import icon %}

{% macro close_button() -%}
<button class="button icon-button sheet-close" type="button" aria-label="Close" data-closes-dialog>{{ icon("close") }}</button>
{%- endmacro %}

<aside class="notifications" aria-label="Notifications" aria-live="polite">
  <p class="offline-bar" id="offline-bar" hidden>{{ icon("offline") }} <span>Offline, last updated <span id="last-updated"></span></span></p>
  <div class="snackbar" id="organizer-offer" hidden>
    <p>Your organiser tools are in the app</p>
    <a class="snackbar-action" id="organizer-app-link">Open in the app</a>
    <button class="snackbar-dismiss" type="button" aria-label="Dismiss">{{ icon("close") }}</button>
  </div>
  <div class="snackbar" id="snackbar" hidden>
    <p id="snackbar-message"></p>
    <button class="snackbar-action" id="snackbar-retry" type="button">Try again</button>
    <button class="snackbar-dismiss" type="button" aria-label="Dismiss">{{ icon("close") }}</button>
  </div>
</aside>

<dialog class="sheet" id="dialog" aria-labelledby="dialog-title">
  {{ close_button() }}
  <div id="dialog-content"></div>
</dialog>

<dialog class="sheet" id="time-settings" aria-labelledby="time-settings-title">
  {{ close_button() }}
  <div class="dialog-content stack">
    <header>
      <h2 id="time-settings-title">Time zone and clock</h2>
      <p class="muted">This event is planned in {{ format_zone_city(event.tz) }} time.</p>
    </header>
    <div class="field">
      <label for="zone-select">Show times in</label>
      <div class="select"><select class="text-input" id="zone-select"></select>{{ icon("chevron-down") }}</div>
    </div>
    <fieldset class="field">
      <legend>Clock</legend>
      <div class="segments">
        <label class="choice"><input type="radio" name="clock" checked>24-hour</label>
        <label class="choice"><input type="radio" name="clock" id="clock-12">12-hour</label>
      </div>
    </fieldset>
    <button class="button button-primary" type="button" data-closes-dialog>Done</button>
  </div>
</dialog>

<form id="identity-form" method="post" action="{{ view.path }}/identity" autocomplete="off" hidden
  data-changes-identity data-success-message="Your answers are now on this device too">
  <input id="identity-token" name="token">
</form>
