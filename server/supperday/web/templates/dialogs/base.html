{# A page of its own without the script, which shows #dialog-content over the event page. #}
{% extends "base.html" %}

{% block body %}
<main class="card dialog-page">
  <div class="dialog-content stack" id="dialog-content">
    <header>
      <h1 id="dialog-title">{% block heading %}{{ self.title() }}{% endblock %}</h1>
      <p class="muted">{% block description required %}{% endblock %}</p>
    </header>
    {% block content %}{% endblock %}
    <div class="button-row">
      <a class="button" href="{{ view.path }}" data-closes-dialog>{% block close_label %}Cancel{% endblock %}</a>
      {% block action %}{% endblock %}
    </div>
  </div>
</main>
{% endblock %}
