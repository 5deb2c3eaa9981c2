{% extends "panel.html" %}
{% import "widgets.html" as widgets with context %}
{% block title %}{{ t("Fiyat geçmişi yükle", "Import price history") }}{% endblock %}
{% block content %}
  <form class="card stack" method="post" enctype="multipart/form-data">
    {% include "csrf_field.html" %}
    <p class="muted">
      {{ t(
        "En fazla 10 MB’lık bir UTF-8 CSV dosyası seçin. Bir tarih (Tarih veya date) ve bir fiyat (Şimdi, Kapanış, close veya mid) sütunu gerekir. Tarihler gün.ay.yıl veya yıl-ay-gün olmalıdır.",
        "Choose a UTF-8 CSV file of up to 10 MB. It needs a date column (date or Tarih) and a price column (mid, close, Şimdi or Kapanış). Dates are day.month.year or year-month-day."
      ) }}
    </p>
    <div class="columns">
      {{ widgets.instrument_field() }}
      {{ widgets.input_field("file", t("CSV dosyası", "CSV file"), type="file", accept=".csv,text/csv", required="") }}
    </div>
    <button>{{ t("Önizle", "Preview") }}</button>
  </form>
{% endblock %}
