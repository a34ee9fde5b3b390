{# What the entries of several sections share. #}
{% macro get_tone(row) %}{{ "viewer" if row.author_id == details.user.id else "partner" }}{% endmacro %}

{# The author, followed by each further argument that is not empty. #}
{% macro render_byline(row) %}
<p class="details">
  <bdi class="author {{ get_tone(row) }}">{{ names[row.author_id] }}</bdi>
  {% for detail in varargs if detail %} · {{ detail }}{% endfor %}
  {% if row.id in unseen_ids %} <span class="badge">{{ pgettext("not seen yet", "New") }}</span>{% endif %}
</p>
{% endmacro %}

{% macro render_text(text) %}
{% if text %}<p class="text" dir="auto">{{ text }}</p>{% endif %}
{% endmacro %}

{% macro render_photos(keys) %}
{% if keys | select | list %}
<div class="photos">
  {% for key in keys %}
  <a href="{{ get_archive_path(key) }}"><img src="{{ get_archive_path(key) }}" alt="{{ _('Photo') }}" loading="lazy"></a>
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro render_reactions(reactions) %}
{% for reaction in reactions %}
{% set name = names[reaction.author_id] %}
<p class="details">
  {% if reaction.kind == "love" %}
  ❤️ {{ _("%(name)s loved this", name=name) }}
  {% elif reaction.kind == "laugh" %}
  😄 {{ _("%(name)s laughed", name=name) }}
  {% else %}
  ✨ {{ _("%(name)s was amazed", name=name) }}
  {% endif %}
</p>
{% endfor %}
{% endmacro %}

{% macro render_comments(comments) %}
{% for comment in comments %}
<div class="child">
  {{ render_text(comment.text) }}
  {{ render_byline(comment, format_date(comment.created_at)) }}
</div>
{% endfor %}
{% endmacro %}

{% macro render_responses(row) %}
{{ render_reactions(row.reactions) }}{{ render_comments(row.comments) }}
{% endmacro %}
