<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ self.title() }} · Twinleaf</title>
    <link rel="icon" href="page-assets/logo.svg">
    <link rel="stylesheet" href="page-assets/pages.css">
  </head>
  <body>
    <header>
      <img src="page-assets/logo.svg" alt="Twinleaf" width="72" height="72">
      <h1>{% block title %}{% endblock %}</h1>
      <p>{% block summary %}{% endblock %}</p>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav>
        <a href="privacy">{{ _("Privacy policy") }}</a>
        <a href="delete-account">{{ _("Delete your account") }}</a>
      </nav>
      <p>
        {% trans %}
        Twinleaf is a private space for two people who are already together. It is not dating,
        matchmaking, therapy or medical advice.
        {% endtrans %}
      </p>
    </footer>
  </body>
</html>
