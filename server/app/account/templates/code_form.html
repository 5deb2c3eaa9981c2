{# The including template sets confirm_label and confirm_class for the second step. #}
<form class="card stack" method="post">
  {% if is_code_step %}
    <p>{{ t("6 haneli kodu şu adrese gönderdik:", "We sent a 6-digit code to") }} <strong>{{ email }}</strong></p>
    <input type="hidden" name="email" value="{{ email }}">
    <label>{{ t("Kod", "Code") }}
      <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
    </label>
    <button class="{{ confirm_class }}">{{ confirm_label }}</button>
    <a class="button secondary" href="{{ request.url.path }}">{{ t("Vazgeç", "Cancel") }}</a>
  {% else %}
    <label>{{ t("E-posta adresi", "Email address") }}
      <input name="email" type="email" value="{{ email }}" autocomplete="email" required>
    </label>
    <button>{{ t("Kod gönder", "Send code") }}</button>
  {% endif %}
</form>
