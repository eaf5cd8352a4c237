{% extends "dialogs/base.html" %}
{% block title %}Continue as {{ view.get_display_name(response) }}?{% endblock %}
{% block description %}
You’ve answered as <bdi>{{ view.get_display_name(view.own_response) }}</bdi> in this browser.
Those answers will stay in the results, but you won’t be able to change them here.
{% endblock %}
{% block action %}
{# The event page's form still holds the token, so this reply does not repeat it. #}
<button class="button button-primary" form="identity-form" name="isConfirmed" value="true">Continue</button>
{% endblock %}
