{% extends "panel.html" %}
{% import "widgets.html" as widgets with context %}
{% import "labels.html" as labels with context %}
{% block title %}{{ t("Piyasa verisi", "Market data") }}{% endblock %}
{% block content %}
  <form class="card stack" method="post">
    {% include "csrf_field.html" %}
    <h2>{{ t("Elle fiyat girin", "Enter a rate") }}</h2>
    <div class="fields">
      {% call widgets.select_field("bankCode", t("Kaynak", "Source"), {"": t("Serbest piyasa", "Free market")}) %}
        {% for bank in banks %}{{ widgets.option("bankCode", bank.code, bank.name) }}{% endfor %}
      {% endcall %}
      {{ widgets.instrument_field() }}
      {{ widgets.input_field("buy", t("Alış", "Buy"), inputmode="decimal", required="") }}
      {{ widgets.input_field("sell", t("Satış", "Sell"), inputmode="decimal", required="") }}
      <button>{{ t("Yayınla", "Publish") }}</button>
    </div>
    {% if rejected_row %}
      <div class="banner row" role="alert">
        <span class="grow"><strong>{{ labels.rejection_reasons[rejected_row.reason] }}.</strong> {{ t("Fiyat yayınlanmadı.", "The rate was not published.") }}</span>
        {% if rejected_row.reason == "outlier" %}
          <button name="confirmed" value="true">{{ t("Yine de yayınla", "Publish anyway") }}</button>
        {% endif %}
      </div>
    {% endif %}
  </form>
  <div class="card list">
    {% for instrument in instruments %}
      {% set rate = rates.get(instrument.code) %}
      {% set rejection = last_rejections.get(instrument.code) %}
      <div class="row">
        <strong class="grow">{{ instrument.name.get_text(language) }} <small>{{ instrument.code }}</small></strong>
        {% if rate %}
          <strong class="figures">
            {{ rate.buy | price(language) }} / {{ rate.sell | price(language) }}
            <small>{{ rate.updated_at | istanbul_time }}</small>
          </strong>
        {% else %}
          <span class="badge accent">{{ t("Henüz fiyat yok", "No rate yet") }}</span>
        {% endif %}
        {% if rejection %}
          <p class="banner negative full-width">
            <strong>{{ t("Son reddedilen satır", "Last rejected row") }}: {{ labels.rejection_reasons[rejection.reason] }}</strong>
            <small>{{ rejection.rejected_at | istanbul_time }} · {{ rejection.source_code }} · {{ rejection.detail }}</small>
          </p>
        {% endif %}
      </div>
    {% endfor %}
  </div>
{% endblock %}
