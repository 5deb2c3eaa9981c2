{% extends "panel.html" %}
{% import "widgets.html" as widgets with context %}
{% import "labels.html" as labels with context %}
{% block title %}{{ shop.name }}{% endblock %}
{% block content %}
  <div class="columns">
    <div class="stack">
      <section class="card stack">
        <div class="row">
          <h2 class="grow">{{ labels.shop_types[shop.type] }} · {{ labels.sides[shop.side] }}</h2>
          <span class="badge {{ labels.shop_status_classes[shop.status] }}">{{ labels.shop_statuses[shop.status] }}</span>
        </div>
        <div class="photos">
          {% for photo in shop.photos %}
            <a href="{{ photo }}"><img src="{{ photo }}" alt="{{ t('Fotoğraf', 'Photo') }} {{ loop.index }}"></a>
          {% else %}
            <small>{{ t("Fotoğraf yok", "No photos") }}</small>
          {% endfor %}
        </div>
        <dl>
          <dt>{{ t("Sahibi", "Owner") }}</dt><dd>{{ owner.email or "–" }}</dd>
          <dt>{{ t("Başvuru", "Applied") }}</dt><dd>{{ shop.created_at | istanbul_time }}</dd>
          <dt>{{ t("Telefon", "Phone") }}</dt><dd><a href="tel:{{ shop.phone }}">{{ shop.phone }}</a></dd>
          <dt>WhatsApp</dt><dd>{{ shop.whatsapp or "–" }}</dd>
          <dt>{{ t("Adres", "Address") }}</dt><dd>{{ shop.address }}</dd>
          <dt>{{ t("Konum", "Pin") }}</dt>
          <dd>
            <a href="https://www.google.com/maps/search/?api=1&amp;query={{ shop.lat }},{{ shop.lng }}" target="_blank" rel="noreferrer">{{ shop.lat }}, {{ shop.lng }}</a>
          </dd>
          {% for hours in shop.hours %}
            <dt>{{ labels.days[hours.day] }}</dt>
            <dd>
              {% if hours.closed %}{{ t("Kapalı", "Closed") }}
              {% elif hours.open == hours.close %}{{ t("24 saat", "24 hours") }}
              {% else %}{{ hours.open }}–{{ hours.close }}{% endif %}
            </dd>
          {% endfor %}
        </dl>
      </section>
      <section class="card list">
        <h2>{{ t("İşlem geçmişi", "Moderation log") }}</h2>
        {% for entry, moderator_email in log_entries %}
          <p>
            <strong>{{ labels.actions[entry.action] }}</strong> {{ entry.detail or "" }}
            <small>{{ moderator_email or "–" }} · {{ entry.created_at | istanbul_time }}</small>
          </p>
        {% else %}
          <p class="muted">{{ t("Henüz işlem yapılmadı.", "No actions yet.") }}</p>
        {% endfor %}
      </section>
    </div>

    <div class="stack">
      {% if shop.status != "active" %}
        <form class="card stack" method="post">
          {% include "csrf_field.html" %}
          <h2>{{ t("Yayına alın", "List this shop") }}</h2>
          <p class="muted">{{ t("Önce konumu ve döviz için yetkili müessese iznini kontrol edin.", "Check the pin first, and the exchange office licence if it trades currency.") }}</p>
          {% if shop.status == "pending" %}
            <button name="action" value="approve">{{ t("Onayla", "Approve") }}</button>
          {% else %}
            <button name="action" value="reinstate">{{ t("Yeniden yayına al", "Reinstate") }}</button>
          {% endif %}
        </form>
      {% endif %}
      <form class="card stack" method="post">
        {% include "csrf_field.html" %}
        <h2>{{ t("Bilgileri düzeltin", "Correct the details") }}</h2>
        <div class="fields pairs">
          {{ widgets.input_field("name", t("Ad", "Name"), maxlength=60, required="") }}
          {{ widgets.select_field("type", t("Tür", "Type"), labels.shop_types) }}
          {{ widgets.input_field("lat", t("Enlem", "Latitude"), inputmode="decimal", required="") }}
          {{ widgets.input_field("lng", t("Boylam", "Longitude"), inputmode="decimal", required="") }}
        </div>
        <button class="secondary" name="action" value="correct">{{ t("Kaydet", "Save") }}</button>
      </form>
      {% if shop.status != "suspended" %}
        <form class="card stack" method="post">
          {% include "csrf_field.html" %}
          <h2>{{ t("Askıya alın", "Suspend this shop") }}</h2>
          {{ widgets.input_field("reason", t("Gerekçe (işletme sahibi görür)", "Reason (shown to the owner)"), maxlength=300, required="") }}
          <button class="negative" name="action" value="suspend">{{ t("Askıya al", "Suspend") }}</button>
        </form>
      {% endif %}
    </div>
  </div>
{% endblock %}
