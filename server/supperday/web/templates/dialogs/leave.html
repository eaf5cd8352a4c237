{% extends "dialogs/base.html" %}
{% block title %}Leave this event?{% endblock %}
{% block description %}Your answers and votes for <bdi>{{ view.event.title }}</bdi> will be deleted. Dishes you suggested stay on the menu.{% endblock %}
{% block action %}
<form method="post" action="{{ view.path }}/leave" data-changes-identity data-success-message="You left the event">
  <button class="button button-destructive">Leave</button>
</form>
{% endblock %}
