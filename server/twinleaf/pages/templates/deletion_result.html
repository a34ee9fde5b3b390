{% extends "base.html" %}
{% block title %}{{ _("It's done") }}{% endblock %}
{% block summary %}
{% trans %}If {{ email }} had an account on this server, it has been deleted.{% endtrans %}
{% endblock %}

{% block content %}
<section class="card">
  <p>
    {% trans %}
    A phone that was signed in removes its copy the next time it connects. What's left of a shared
    space is deleted 30 days after it closed.
    {% endtrans %}
  </p>
</section>
{% endblock %}
