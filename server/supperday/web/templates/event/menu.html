{% from "macros.html" import field_attributes, field_error, icon %}
{% set options = view.menu.options %}
{% set can_vote = view.own_response and not view.is_expired %}

{% macro tally(option) -%}
{# The bar is SVG because the CSP allows no style attribute. #}
<svg aria-hidden="true"><rect width="{{ 100 * option.vote_count // (view.response_count or 1) }}%" height="100%"/></svg>
<span class="option-text">
  <span class="option-label"><bdi>{{ option.label }}</bdi></span>
  <span class="option-votes">{{ format_count(option.vote_count, "vote") }}</span>
</span>
{%- endmacro %}

<section class="card stack" id="menu" aria-labelledby="menu-title" tabindex="-1" data-fragment>
  <header>
    <div class="card-header">
      <h2 id="menu-title">What shall we eat?</h2>
      {% if not view.is_expired %}<p class="chip live-chip">Live</p>{% endif %}
    </div>
    <p class="muted">
      {% if can_vote %}
      Vote for as many as you like
      {% elif view.is_expired %}
      Voting has closed
      {% else %}
      Anyone who has answered can vote
      {% endif %}
    </p>
  </header>

  {% if options %}
  <ul class="options" id="options">
    {% for option in options %}
    <li id="option-{{ option.id }}">
      {% if can_vote %}
      {% set has_voted = option.id in view.voted_option_ids %}
      <form method="post" action="{{ view.path }}/menu/{{ option.id }}/vote">
        <button class="option" name="hasVoted" value="{{ (not has_voted) | lower }}" aria-pressed="{{ has_voted | lower }}">{{ tally(option) }}</button>
      </form>
      {% if option.added_by == view.own_response_id %}
      <a class="button icon-button" href="{{ view.path }}/menu/{{ option.id }}/delete" aria-label="Delete {{ option.label }}" data-opens-dialog>{{ icon("trash") }}</a>
      {% endif %}
      {% else %}
      <div class="option">{{ tally(option) }}</div>
      {% endif %}
    </li>
    {% endfor %}
  </ul>
  {% else %}
  <div class="empty-state">
    <span class="icon-badge">{{ icon("restaurant") }}</span>
    <p>{{ "No dishes were suggested" if view.is_expired else "No dishes yet" }}{{ " — suggest the first" if can_vote }}</p>
  </div>
  {% endif %}

  {% if can_vote %}
  <form id="option-form" method="post" action="{{ view.path }}/menu" novalidate>
    <div class="option-entry">
      <input class="text-input" {{ field_attributes("label", field_errors) }} value="{{ values.label }}" required
        aria-label="Suggest a dish" placeholder="Suggest a dish" autocomplete="off" enterkeyhint="send">
      <span class="caption">{{ options | length }} of {{ MAX_OPTION_COUNT }}</span>
      <button class="button button-primary icon-button" aria-label="Add dish">{{ icon("add") }}</button>
    </div>
    {{ field_error("label", field_errors) }}
  </form>
  {% endif %}
</section>
