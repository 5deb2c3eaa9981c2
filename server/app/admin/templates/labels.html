{# The names of enum values. Import with context. #}
{% set shop_statuses = {
  "pending": t("Onay bekliyor", "Pending"),
  "active": t("Yayında", "Active"),
  "suspended": t("Askıda", "Suspended"),
} %}
{% set shop_status_classes = {"pending": "accent", "active": "positive", "suspended": "negative"} %}
{% set shop_types = {"exchange": t("Döviz bürosu", "Exchange office"), "jeweler": t("Kuyumcu", "Jeweler")} %}
{% set sides = {
  "european": t("Avrupa Yakası", "European Side"),
  "anatolian": t("Anadolu Yakası", "Anatolian Side"),
} %}
{% set days = t("Pzt Sal Çar Per Cum Cmt Paz", "Mon Tue Wed Thu Fri Sat Sun").split() %}
{% set actions = {
  "approve": t("Onaylandı", "Approved"),
  "suspend": t("Askıya alındı", "Suspended"),
  "reinstate": t("Yeniden yayına alındı", "Reinstated"),
  "correct": t("Düzeltildi", "Corrected"),
} %}
{% set poll_categories = {
  "currency": t("Döviz", "Currency"),
  "gold": t("Altın", "Gold"),
  "event": t("Gündem", "Events"),
} %}
{% set rejection_reasons = {
  "malformed_row": t("Bozuk satır", "Malformed row"),
  "unknown_instrument": t("Bilinmeyen kod", "Unknown instrument"),
  "unknown_bank": t("Bilinmeyen banka", "Unknown bank"),
  "invalid_price": t("Geçersiz fiyat", "Invalid price"),
  "buy_above_sell": t("Alış satıştan yüksek", "Buy is above sell"),
  "duplicate_timestamp": t("Aynı zaman damgası", "Repeated timestamp"),
  "outdated_timestamp": t("Kayıtlı fiyattan eski", "Older than the stored rate"),
  "future_timestamp": t("Zaman damgası ileride", "Timestamp in the future"),
  "outlier": t("%15’ten büyük hareket", "A move of more than 15%"),
} %}
