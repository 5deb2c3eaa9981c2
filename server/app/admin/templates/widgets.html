{# Import with context: the fields read their value from `form` and their message from `error`. #}

{% macro field_error(name) %}
  {% if error and name in error.fields %}
    <span class="field-error">{{ error.fields[name].get_text(language) }}</span>
  {% endif %}
{% endmacro %}

{% macro input_field(name, label) %}
  <label>{{ label }}
    <input name="{{ name }}" value="{{ form.get(name, '') }}" {{ kwargs | xmlattr }}>
    {{ field_error(name) }}
  </label>
{% endmacro %}

{% macro option(name, value, label) %}
  <option value="{{ value }}" {% if form.get(name) == value %}selected{% endif %}>{{ label }}</option>
{% endmacro %}

{% macro select_field(name, label, labels_by_value) %}
  <label>{{ label }}
    <select name="{{ name }}">
      {% for value, text in labels_by_value.items() %}{{ option(name, value, text) }}{% endfor %}
      {{ caller() if caller }}
    </select>
  </label>
{% endmacro %}

{% macro instrument_field() %}
  {% call select_field("instrumentCode", t("Döviz veya altın", "Instrument"), {}) %}
    {% for instrument in instruments %}
      {{ option("instrumentCode", instrument.code, instrument.name.get_text(language)) }}
    {% endfor %}
  {% endcall %}
{% endmacro %}

{% macro page_link(number, label) %}
  {% if 1 <= number <= page_count %}
    <a class="button secondary" href="?{{ request.url.include_query_params(page=number).query }}">{{ label }}</a>
  {% endif %}
{% endmacro %}

{% macro pagination() %}
  {% if page_count > 1 %}
    <div class="row centered">
      {{ page_link(page - 1, t("Önceki", "Previous")) }}
      <span class="muted">{{ page }} / {{ page_count }}</span>
      {{ page_link(page + 1, t("Sonraki", "Next")) }}
    </div>
  {% endif %}
{% endmacro %}
