{% extends "dialogs/base.html" %}
{% block title %}Open in the app{% endblock %}
{% block description %}
Your answers and votes come with you, so you carry on as <bdi>{{ view.own_response.name }}</bdi>.
You need Supperday on this phone.
{% endblock %}
{% block action %}<a class="button button-primary" href="{{ link }}">Open Supperday</a>{% endblock %}
