{% extends "base.html" %}
{% from "macros.html" import cover, icon, link_preview %}
{% set headline = "Find the evening that suits everyone" %}
{% set summary = "Pick some dates, share one link and settle the date and the menu together. No accounts, no sign-in." %}
{% set steps = [
  ("share", "Share one link", "Create the event in the Supperday app and send its link to your group."),
  ("grid", "Everyone answers", "Yes, maybe or no for each date, in any browser and in their own time zone."),
  ("restaurant", "Book the table", "Confirm the best date, vote on the menu live and add it to your calendar."),
] %}

{% block title %}{{ headline }}{% endblock %}
{% block head %}{{ link_preview(headline, summary, public_url, public_url, "pizza") }}{% endblock %}

{% block body %}
<main class="message-page">
  <div class="cover-fan">{{ cover("sushi") }}{{ cover("tacos") }}{{ cover("pizza") }}</div>
  <h1>{{ headline }}</h1>
  <p>{{ summary }}</p>
  <a class="button button-primary" href="supperday://">Open the app</a>
  <ol class="steps">
    {% for icon_name, title, description in steps %}
    <li class="card">
      <span class="icon-badge">{{ icon(icon_name) }}</span>
      <h2>{{ title }}</h2>
      <p class="muted">{{ description }}</p>
    </li>
    {% endfor %}
  </ol>
  <p><strong>Been invited?</strong> Open the link that your organiser sent. You don’t need the app.</p>
</main>
{% endblock %}
