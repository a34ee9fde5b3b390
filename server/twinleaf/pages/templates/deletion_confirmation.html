{% extends "base.html" %}
{% block title %}{{ _("Check your email") }}{% endblock %}
{% block summary %}
{% trans %}We sent a 6-digit code to {{ email }}. It works for 10 minutes.{% endtrans %}
{% endblock %}

{% block content %}
<div class="card">
  <form method="post">
    <input type="hidden" name="step" value="confirmation">
    <input type="hidden" name="email" value="{{ email }}">
    <label>
      {{ _("Emailed code") }}
      {# A refused code is cleared, because sending it again would use up another attempt. #}
      <input name="code" value="{{ code if error != 'invalid_code' }}" inputmode="numeric" autocomplete="one-time-code" required>
    </label>
    <label>
      {% trans %}Type {{ word }} to confirm{% endtrans %}
      <input name="confirmation" autocapitalize="characters" autocomplete="off" spellcheck="false" required>
    </label>
    {% include "form_error.html" %}
    <button class="danger">{{ _("Delete my account") }}</button>
  </form>
  <form method="post">
    <input type="hidden" name="step" value="request">
    <input type="hidden" name="email" value="{{ email }}">
    <button class="text">{{ _("Send a new code") }}</button>
  </form>
</div>
{% include "deletion_consequences.html" %}
{% endblock %}
