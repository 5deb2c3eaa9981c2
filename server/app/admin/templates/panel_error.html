{% extends "base.html" %}
{% block title %}{{ t("İşlem tamamlanamadı", "That didn’t work") }}{% endblock %}
{% block content %}<a class="button" href="/admin">{{ t("Panele dön", "Back to the panel") }}</a>{% endblock %}
