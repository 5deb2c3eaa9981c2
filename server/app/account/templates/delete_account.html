{% extends "base.html" %}
{% block title %}{{ t("Hesabınızı silin", "Delete your account") }}{% endblock %}
{% block content %}
  {% if outcome == "deleted" %}
    <p class="banner positive" role="status">{{ t("Hesabınız silindi.", "Your account has been deleted.") }}</p>
  {% elif outcome == "not_found" %}
    <p class="banner" role="status">{{ t("Bu adrese kayıtlı bir hesap yok.", "There is no account with this address.") }}</p>
  {% else %}
    <p class="muted">
      {{ t(
        "Alarmlarınız, bildirim tercihleriniz, oylarınız ve işletme fotoğraflarınız hemen silinir; işletmeniz varsa yayından kaldırılır. E-posta adresiniz ve doğum tarihiniz 30 gün içinde silinir. Bu işlem geri alınamaz.",
        "Your alarms, notification settings, votes and shop photos are removed at once, and your shop, if you have one, is taken off the list. Your email address and date of birth are erased within 30 days. This cannot be undone."
      ) }}
    </p>
    {% set confirm_label = t("Hesabımı kalıcı olarak sil", "Delete my account permanently") %}
    {% set confirm_class = "negative" %}
    {% include "code_form.html" %}
  {% endif %}
{% endblock %}
