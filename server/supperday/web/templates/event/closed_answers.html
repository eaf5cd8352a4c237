{% from "macros.html" import icon %}
<details class="disclosure" id="closed-answers">
  <summary>{{ icon("lock") }}<span>Your answers <small>Closed</small></span></summary>
  <fieldset aria-label="Your answers" disabled>
    {# With other IDs, these inputs replace an open form, and its unsent answers with it. #}
    {% with values = {"answers": view.own_response.answers}, id_prefix = "closed-" %}
      {% include "event/answer_rows.html" %}
    {% endwith %}
  </fieldset>
</details>
