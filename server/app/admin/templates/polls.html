{% extends "panel.html" %}
{% import "widgets.html" as widgets with context %}
{% import "labels.html" as labels with context %}
{% block title %}{{ t("Anketler", "Polls") }}{% endblock %}
{% block content %}
  <p><a class="button" href="/admin/polls/form">{{ t("Yeni anket", "New poll") }}</a></p>
  <div class="columns">
    {% for poll in polls %}
      <article class="card stack">
        <div class="row">
          <small class="grow">{{ labels.poll_categories[poll.category] }} · {{ t("Kapanış", "Closes") }} {{ poll.closes_at | istanbul_time }}</small>
          {% if poll.closes_at <= now %}
            <span class="badge secondary">{{ t("Kapandı", "Closed") }}</span>
          {% elif poll.date > today %}
            <span class="badge accent">{{ t("Planlandı", "Scheduled") }}</span>
          {% else %}
            <span class="badge positive">{{ t("Açık", "Open") }}</span>
          {% endif %}
        </div>
        <h2>{{ t(poll.question_tr, poll.question_en) }}</h2>
        {% for option in poll.options %}
          <label>
            <span class="row"><span class="grow">{{ t(option.label_tr, option.label_en) }}</span>{{ t("%{}", "{}%").format(option.percent) }}</span>
            <progress max="100" value="{{ option.percent }}"></progress>
          </label>
        {% endfor %}
        <form class="row" method="post" action="/admin/polls/{{ poll.id }}/close">
          {% include "csrf_field.html" %}
          <span class="grow muted">{{ t("Oy", "Votes") }}: {{ poll.vote_count }}</span>
          {% if not poll.vote_count %}
            <a class="button secondary" href="/admin/polls/form?edit={{ poll.id }}">{{ t("Düzenle", "Edit") }}</a>
          {% endif %}
          <a class="button secondary" href="/admin/polls/form?duplicate={{ poll.id }}">{{ t("Kopyala", "Duplicate") }}</a>
          {% if poll.closes_at > now %}<button class="negative">{{ t("Kapat", "Close") }}</button>{% endif %}
        </form>
      </article>
    {% else %}
      <p class="card muted">{{ t("Henüz anket yok.", "There are no polls yet.") }}</p>
    {% endfor %}
  </div>
  {{ widgets.pagination() }}
{% endblock %}
