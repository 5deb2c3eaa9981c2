{% extends "base.html" %}
{% block title %}{{ t("Moderatör girişi", "Moderator sign-in") }}{% endblock %}
{% block content %}
  {% set confirm_label = t("Giriş yap", "Sign in") %}
  {% include "code_form.html" %}
{% endblock %}
