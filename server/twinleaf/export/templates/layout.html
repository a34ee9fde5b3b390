{# The parts of index.html around its entries, in the order in which they are written. #}
{% set section_titles = {
  "memories": _("Memories"),
  "questions": _("Questions and answers"),
  "gratitudes": _("Thank-yous"),
  "reflections": _("Reflections"),
  "check_ins": _("Check-ins"),
  "anniversaries": _("Our dates"),
  "plans": _("Plans"),
  "vision_cards": _("Vision board"),
  "funds": _("Savings goals"),
  "wish_items": _("Wishlists"),
  "gift_ideas": _("Gift ideas"),
  "songs": _("Playlist"),
  "signals": _("Signals"),
} %}
{% set title = _(
  "%(first_name)s and %(second_name)s",
  first_name=names.values() | first,
  second_name=names.values() | last,
) %}

{% macro render_start() %}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="script-src 'none'; object-src 'none'; base-uri 'none'">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }} · Twinleaf</title>
    <style>{% include "styles.css" %}</style>
  </head>
  <body>
    <header>
      {% if details.couple.cover_photo_key %}
      <img class="cover" src="{{ get_archive_path(details.couple.cover_photo_key) }}" alt="{{ _('Cover photo') }}">
      {% endif %}
      <div>
        {% for member in details.members if member.photo_key %}
        <img class="avatar" src="{{ get_archive_path(member.photo_key) }}" alt="{{ names[member.id] }}">
        {% else %}
        <img src="data:image/svg+xml;base64,{{ encode_asset('logo.svg') }}" alt="Twinleaf" width="72" height="72">
        {% endfor %}
      </div>
      <h1>{{ title }}</h1>
      <p>{{ _("Together since %(date)s", date=format_date(details.couple.start_date)) }}</p>
      <p class="details">
        {% trans name=names[details.user.id], date=format_date(details.exported_at) %}
        This is everything that {{ name }} could see in Twinleaf on {{ date }}, private notes included.
        If no photos show, unpack the whole ZIP file first.
        {% endtrans %}
      </p>
    </header>
    <main>
{% endmacro %}

{% macro render_heading(section) %}
      <h2 id="{{ section }}">{{ section_titles[section] }}</h2>
{% endmacro %}

{% macro render_end(sections) %}
    </main>
    {# Only now is it known which sections have entries. The styles move this above them. #}
    <nav aria-label="{{ _('Contents') }}">
      {% for section in sections %}
      <a href="#{{ section }}">{{ section_titles[section] }}</a>
      {% endfor %}
    </nav>
  </body>
</html>
{% endmacro %}
