<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
  <meta name="color-scheme" content="light dark">
  <title>{% block title required %}{% endblock %} · Supperday</title>
  {% block head %}{% endblock %}
  <link rel="icon" href="{{ get_asset_path('assets/icon.svg') }}" type="image/svg+xml">
  <link rel="apple-touch-icon" href="{{ get_asset_path('assets/icon.png') }}">
  {# Inline, so that the first reply is enough to paint the page. The CSP holds its hash. #}
  <style>{{ load_stylesheet() | safe }}</style>
</head>
<body>
  <header class="site-header">
    <a class="brand" href="/">
      <img src="{{ get_asset_path('assets/icon.svg') }}" alt="" width="32" height="32">
      <span>Supperday</span>
    </a>
    {% block header %}{% endblock %}
  </header>
  {% block body required %}{% endblock %}
</body>
</html>
