{% extends "panel.html" %}
{% block width %}narrow{% endblock %}
{% block title %}{{ t("Önizleme", "Preview") }}: {{ t(instrument.name_tr, instrument.name_en) }}{% endblock %}
{% block content %}
  <p class="muted">{{ t("Okunan gün sayısı: {}. Henüz hiçbir şey kaydedilmedi.", "Days read: {}. Nothing has been saved yet.").format(rows | length) }}</p>
  <div class="card list">
    {% for day, price in rows %}
      {%- if loop.index <= 3 or loop.revindex <= 3 %}
        <div class="row"><span class="grow">{{ day.strftime("%d.%m.%Y") }}</span><strong>{{ price | price(language) }}</strong></div>
      {%- elif loop.index == 4 %}
        <div class="muted">…</div>
      {%- endif %}
    {%- endfor %}
  </div>
  <form class="stack" method="post" action="/admin/history/confirm" enctype="multipart/form-data">
    {% include "csrf_field.html" %}
    <input type="hidden" name="instrumentCode" value="{{ instrument.code }}">
    <input type="hidden" name="normalizedCsv" value="date,mid{% for day, price in rows %}&#10;{{ day }},{{ '{:.6f}'.format(price) }}{% endfor %}">
    <button>{{ t("İçe aktar", "Import") }}</button>
    <a class="button secondary" href="/admin/history">{{ t("Vazgeç", "Cancel") }}</a>
  </form>
{% endblock %}
