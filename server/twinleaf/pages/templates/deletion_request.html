{% extends "base.html" %}
{% block title %}{{ _("Delete your account") }}{% endblock %}
{% block summary %}{{ _("You don't need the app. We'll email you a code to check that it's you.") }}{% endblock %}

{% block content %}
{% include "deletion_consequences.html" %}
<form class="card" method="post" novalidate>
  <input type="hidden" name="step" value="request">
  <label>
    {{ _("Email") }}
    <input name="email" type="email" value="{{ email }}" autocomplete="email" {{ "autofocus" if error }}>
  </label>
  {% include "form_error.html" %}
  <button>{{ _("Email me a code") }}</button>
</form>
{% endblock %}
