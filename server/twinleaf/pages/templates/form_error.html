{% if error %}
<p class="error" role="alert">
  {% if error == "invalid_email" %}
  {{ _("Enter an email address, like you@example.com.") }}
  {% elif error == "not_confirmed" %}
  {% trans %}Nothing was deleted. Type {{ word }} to confirm.{% endtrans %}
  {% elif error == "invalid_code" %}
  {% trans %}
  Code not valid. Check the digits, or send a new code. A code stops working after 10 minutes or
  five wrong tries. If you sent the right code twice, your account is already deleted.
  {% endtrans %}
  {% elif error == "mail_unavailable" %}
  {{ _("We couldn't send the email. Please try again in a moment.") }}
  {% elif error == "rate_limited" and retry_after_minutes <= 60 %}
  {% trans count=retry_after_minutes %}
  Too many tries. Please try again in {{ count }} minute.
  {% pluralize %}
  Too many tries. Please try again in {{ count }} minutes.
  {% endtrans %}
  {% elif error == "rate_limited" %}
  {% trans count=(retry_after_minutes / 60) | round(method="ceil") | int %}
  Too many tries. Please try again in {{ count }} hour.
  {% pluralize %}
  Too many tries. Please try again in {{ count }} hours.
  {% endtrans %}
  {% else %}
  {{ _("Something went wrong. Please try again.") }}
  {% endif %}
</p>
{% endif %}
