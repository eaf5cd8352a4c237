{% from "macros.html" import field_attributes, field_error, icon %}
{% set has_values = values.guestCount or values.dietaryNeeds or values.note %}
<details class="disclosure" id="attendance"{{ " open" if field_errors | select("in", ["guestCount", "dietaryNeeds", "note"]) | list }}>
  <summary>{{ icon("leaf") }}<span>Guests and dietary needs <small>{{ "Added" if has_values else "Optional" }}</small></span></summary>
  <div class="stack">
    <fieldset class="field" id="guestCount" aria-describedby="guestCount-error">
      <legend>Guests you’re bringing</legend>
      <div class="segments">
        {% for count in range(MAX_GUEST_COUNT + 1) %}
        <label class="choice"><input type="radio" id="guests-{{ count }}" name="guestCount" value="{{ count }}"
          {{- " checked" if count == values.guestCount }}>{{ count }}</label>
        {% endfor %}
      </div>
      {{ field_error("guestCount", field_errors) }}
    </fieldset>
    <fieldset class="field" id="dietaryNeeds" aria-describedby="dietaryNeeds-error">
      <legend>Dietary needs</legend>
      <div class="choices">
        {% for need in DIETARY_NEEDS %}
        <label class="choice"><input type="checkbox" id="need-{{ need }}" name="dietaryNeeds" value="{{ need }}"
          {{- " checked" if need in values.dietaryNeeds }}>{{ need | replace("_free", "-free") | replace("_", " ") | capitalize }}</label>
        {% endfor %}
      </div>
      {{ field_error("dietaryNeeds", field_errors) }}
    </fieldset>
    <div class="field">
      <label for="note">Note</label>
      <textarea class="text-input" {{ field_attributes("note", field_errors) }} rows="3"
        placeholder="Anything else, in up to {{ MAX_NOTE_LENGTH }} characters">{{ values.note }}</textarea>
      {{ field_error("note", field_errors) }}
    </div>
    <p class="caption icon-text">
      {{ icon("lock") }}
      <span>Only you and <bdi>{{ event.organizer_name }}</bdi>, the organiser, see your dietary needs and note. Everyone sees the head count.</span>
    </p>
    {% if confirmed_date %}<button class="button button-primary" id="save-attendance">Save</button>{% endif %}
  </div>
</details>
