{% set leader = view.menu.options | max(attribute="vote_count") | default(none) %}
<span class="caption" id="menu-summary" data-revision="{{ view.menu.revision }}">
  {%- if leader and leader.vote_count -%}
  <bdi>{{ leader.label }}</bdi> leads with {{ format_count(leader.vote_count, "vote") }}
  {%- else -%}
  No votes yet
  {%- endif -%}
</span>
