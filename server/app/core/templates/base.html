<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Rayiç</title>
    <link rel="icon" href="/static/icon.png">
    <link rel="stylesheet" href="/static/base.css">
    {% block stylesheets %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <span class="wordmark"><img src="/static/icon.png" alt="" width="30" height="30">rayiç</span>
      {% block navigation %}{% endblock %}
    </header>
    <main class="stack {% block width %}narrow{% endblock %}">
      <h1>{{ self.title() }}</h1>
      {% if error %}
        <p class="banner negative" role="alert">{{ error.message.get_text(language) }}</p>
      {% endif %}
      {% block notice %}{% endblock %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
