{# One macro per section of html_sections.py. Each renders one of its entries. #}
{% from "parts.html" import get_tone, render_byline, render_comments, render_photos,
  render_reactions, render_responses, render_text with context %}

{% macro render_memories(row) %}
<article>
  {{ render_photos(row.photo_keys) }}
  <h3>{{ row.title }}</h3>
  {% set coordinates = row.lat is not none and "%.4f, %.4f" | format(row.lat, row.lng) %}
  {{ render_byline(row, format_date(row.happened_on), row.place_name or coordinates, row.is_capsule and _("Time capsule")) }}
  {% if row.is_sealed %}
  <p>{{ _("Sealed until %(date)s", date=format_date(row.opens_at)) }}</p>
  {% endif %}
  {{ render_text(row.note) }}{{ render_responses(row) }}
</article>
{% endmacro %}

{% macro render_questions(row) %}
<article>
  <p class="details">
    {{ format_date(row.question_date) }}
    {% if row.author_id %} · {{ _("Asked by %(name)s", name=names[row.author_id]) }}{% endif %}
  </p>
  <h3>{{ row.text }}</h3>
  {% if row.choices %}<p class="details">{{ row.choices | join(" · ") }}</p>{% endif %}
  {% for answer in row.answers | sort(attribute="created_at") %}
  <div class="answer {{ get_tone(answer) }}">
    {{ render_byline(answer) }}
    {% if answer.author_id != details.user.id and not answer.revealed_at %}
    <p>{{ _("Hidden until you have both answered.") }}</p>
    {% endif %}
    {% if answer.choice_index is not none %}<p><b>{{ row.choices[answer.choice_index] }}</b></p>{% endif %}
    {{ render_text(answer.text) }}{{ render_photos([answer.photo_key]) }}{{ render_reactions(answer.reactions) }}
  </div>
  {% endfor %}
  {{ render_comments(row.answers | sum(attribute="comments", start=[]) | sort(attribute="created_at")) }}
</article>
{% endmacro %}

{% macro render_gratitudes(row) %}
<article>
  {{ render_text(row.text) }}{{ render_byline(row, format_date(row.created_at)) }}{{ render_responses(row) }}
</article>
{% endmacro %}

{% macro render_reflections(row) %}
<article>
  <h3>{{ row.prompt_text }}</h3>
  {{ render_byline(row, format_date(row.created_at), not row.shared and _("Private")) }}
  {{ render_text(row.text) }}{{ render_responses(row) }}
</article>
{% endmacro %}

{% macro render_check_ins(row) %}
{% set moods = {
  1: pgettext("mood", "Rough"),
  2: pgettext("mood", "Low"),
  3: pgettext("mood", "Okay"),
  4: pgettext("mood", "Good"),
  5: pgettext("mood", "Great"),
} %}
<article>
  <h3>{{ moods[row.mood] }}</h3>
  {{ render_byline(row, format_date(row.created_at), format_time(row.created_at)) }}
  {{ render_text(row.note) }}{{ render_photos([row.photo_key]) }}{{ render_responses(row) }}
</article>
{% endmacro %}

{% macro render_anniversaries(row) %}
<article>
  <h3>{{ row.title }}</h3>
  {{ render_byline(row, format_date(row.date), row.recurs_yearly and _("Every year")) }}
</article>
{% endmacro %}

{% macro render_plans(row) %}
{% set statuses = {
  "idea": pgettext("status of one plan", "Idea"),
  "planned": pgettext("status of one plan", "Planned"),
  "done": pgettext("status of one plan", "Done"),
} %}
<article>
  <h3>{{ row.title }}</h3>
  {{ render_byline(row, statuses[row.status], row.target_date and format_date(row.target_date)) }}
  {{ render_text(row.note) }}
  {% for step in row.plan_steps %}
  <label><input type="checkbox" disabled{{ " checked" if step.is_done }}> {{ step.text }}</label>
  {% endfor %}
</article>
{% endmacro %}

{% macro render_vision_cards(row) %}
<article>
  {{ render_photos([row.image_key]) }}
  <h3>{{ row.caption }}</h3>
  {{ render_byline(row, format_date(row.created_at)) }}
</article>
{% endmacro %}

{% macro render_funds(row) %}
<article>
  <h3>{{ row.goal_name }}</h3>
  {% set saved_amount = format_amount(row.contributions | sum(attribute="amount"), row.currency) %}
  <p>
    {{ _("%(saved_amount)s of %(goal_amount)s", saved_amount=saved_amount, goal_amount=format_amount(row.goal_amount, row.currency)) }}
    {% if row.is_finished %} · {{ pgettext("savings goal", "Finished") }}{% endif %}
  </p>
  {% for contribution in row.contributions %}
  <div class="child">
    <p><b>{{ format_amount(contribution.amount, row.currency) }}</b></p>
    {{ render_text(contribution.note) }}{{ render_byline(contribution, format_date(contribution.created_at)) }}
  </div>
  {% endfor %}
</article>
{% endmacro %}

{% macro render_wish_items(row) %}
<article>
  <h3>{{ row.title }}</h3>
  {{ render_byline(row, row.price and format_amount(row.price, row.currency or ""), row.got and pgettext("wish", "Got it")) }}
  {{ render_text(row.link_text) }}
</article>
{% endmacro %}

{% macro render_gift_ideas(row) %}
<article>
  <h3>{{ row.title }}</h3>
  {{ render_byline(row, row.price and format_amount(row.price, row.currency), _("Private")) }}
  {{ render_text(row.note) }}{{ render_text(row.link_text) }}
</article>
{% endmacro %}

{% macro render_songs(row) %}
<article>
  <h3>{{ row.title }}</h3>
  {{ render_text(row.artist) }}{{ render_byline(row, format_date(row.created_at)) }}
  {{ render_text(row.note) }}{{ render_text(row.link) }}
</article>
{% endmacro %}

{% macro render_signals(row) %}
{% set kinds = {"thinking": _("Thinking of you"), "heartbeat": _("Heartbeat")} %}
{{ render_byline(row, kinds[row.kind], format_date(row.created_at), format_time(row.created_at)) }}
{% endmacro %}
