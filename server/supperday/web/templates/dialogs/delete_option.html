{% extends "dialogs/base.html" %}
{% block title %}Delete this dish?{% endblock %}
{% block description %}“<bdi>{{ option.label }}</bdi>” and its votes will be deleted for everyone.{% endblock %}
{% block action %}
<form method="post" action="{{ view.path }}/menu/{{ option.id }}/delete" data-success-message="Dish deleted" data-success-target="menu">
  <button class="button button-destructive">Delete</button>
</form>
{% endblock %}
