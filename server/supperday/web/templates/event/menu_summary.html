{# The wording equals that of formatMenuSummary in src/utils/menuSummary.ts. #}
{% set max_vote_count = view.menu.options | map(attribute="vote_count") | max | default(0) %}
{% set leaders = view.menu.options | selectattr("vote_count", "eq", max_vote_count) | list %}
<span class="caption" id="menu-summary" data-fragment>
  {%- if not leaders -%}
  No dishes yet
  {%- elif not max_vote_count -%}
  No votes yet
  {%- elif leaders | length > 1 -%}
  {{ leaders | length }} dishes tie with {{ format_count(max_vote_count, "vote") }}
  {%- else -%}
  <bdi>{{ leaders[0].label }}</bdi> leads with {{ format_count(max_vote_count, "vote") }}
  {%- endif -%}
</span>
