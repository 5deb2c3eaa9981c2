{% extends "panel.html" %}
{% import "widgets.html" as widgets with context %}
{% import "labels.html" as labels with context %}
{% block title %}{{ t("Anketi düzenle", "Edit poll") if "edit" in request.query_params else t("Yeni anket", "New poll") }}{% endblock %}
{% block content %}
  <form class="card stack" method="post">
    {% include "csrf_field.html" %}
    <div class="fields">
      {{ widgets.select_field("category", t("Kategori", "Category"), labels.poll_categories) }}
      {{ widgets.input_field("date", t("Tarih", "Date"), type="date", required="") }}
      {{ widgets.input_field("closingTime", t("Kapanış (İstanbul)", "Closes (Istanbul)"), type="time", required="") }}
    </div>
    <div class="columns">
      {{ widgets.input_field("questionTr", t("Soru", "Question") ~ " (Türkçe)", maxlength=160, required="") }}
      {{ widgets.input_field("questionEn", t("Soru", "Question") ~ " (English)", maxlength=160, required="") }}
    </div>
    <div class="fields pairs">
      {% for index in range(option_count) %}
        {% set label = t("Seçenek", "Option") ~ " " ~ loop.index %}
        {{ widgets.input_field("options.%d.labelTr" % index, label ~ " (Türkçe)", maxlength=60) }}
        {{ widgets.input_field("options.%d.labelEn" % index, label ~ " (English)", maxlength=60) }}
      {% endfor %}
    </div>
    <button>{{ t("Kaydet", "Save") }}</button>
  </form>
{% endblock %}
