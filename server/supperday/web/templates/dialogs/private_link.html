{% extends "dialogs/base.html" %}
{% from "macros.html" import notice %}
{% block title %}Use on another device{% endblock %}
{% block description %}Scan the code or open the link there to carry on as <bdi>{{ view.own_response.name }}</bdi>.{% endblock %}
{% block content %}
<img class="qr-code" src="{{ qr_code }}" alt="QR code of your private link" width="200" height="200">
<div class="link-field">
  <input class="text-input" value="{{ link }}" aria-label="Your private link" readonly>
  <button class="button button-compact" type="button" data-copy="{{ link }}"
    data-success-message="Private link copied" data-failure-hint="Select the link and copy it yourself">Copy</button>
</div>
{% call notice("alert", "Don’t post this in the group", "notice-warning") %}
  Anyone with this link can change your answers and read your dietary needs and note.
{% endcall %}
{% endblock %}
{% block close_label %}Done{% endblock %}
