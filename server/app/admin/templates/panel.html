{% extends "base.html" %}
{% block width %}{% endblock %}
{% block stylesheets %}<link rel="stylesheet" href="/static/panel.css">{% endblock %}
{% block navigation %}
  <nav>
    {% for path, label in [
      ("/admin/shops", t("İşletmeler", "Shops")),
      ("/admin/polls", t("Anketler", "Polls")),
      ("/admin/market", t("Piyasa", "Market")),
      ("/admin/history", t("Geçmiş", "History")),
    ] %}
      <a href="{{ path }}" {% if request.url.path.startswith(path) %}aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  <form method="post" action="/admin/sign-out">
    {% include "csrf_field.html" %}
    <button class="secondary">{{ t("Çıkış yap", "Sign out") }}</button>
  </form>
{% endblock %}
{% block notice %}
  {% if request.method == "GET" and "saved" in request.query_params %}
    <p class="banner positive" role="status">{{ t("Kaydedildi.", "Saved.") }}</p>
  {% endif %}
{% endblock %}
