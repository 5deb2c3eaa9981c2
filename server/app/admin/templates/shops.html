{% extends "panel.html" %}
{% import "widgets.html" as widgets with context %}
{% import "labels.html" as labels with context %}
{% block title %}{{ t("İşletmeler", "Shops") }}{% endblock %}
{% block content %}
  <form class="card fields" role="search">
    {{ widgets.input_field("query", t("Ad veya adres", "Name or address"), type="search") }}
    {{ widgets.select_field("status", t("Durum", "Status"), dict({"": t("Tümü", "All")}, **labels.shop_statuses)) }}
    <button>{{ t("Ara", "Search") }}</button>
  </form>
  <div class="card list">
    {% for shop in shops %}
      <a class="row" href="/admin/shops/{{ shop.id }}">
        <span class="grow">
          {{ shop.name }}
          <small>{{ labels.shop_types[shop.type] }} · {{ shop.address }}</small>
        </span>
        <span class="badge {{ labels.shop_status_classes[shop.status] }}">{{ labels.shop_statuses[shop.status] }}</span>
      </a>
    {% else %}
      <p class="muted">{{ t("Aramanıza uyan işletme yok.", "No shop matches your search.") }}</p>
    {% endfor %}
  </div>
  {{ widgets.pagination() }}
{% endblock %}
