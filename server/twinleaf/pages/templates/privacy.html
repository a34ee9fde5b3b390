{% extends "base.html" %}
{% block title %}{{ _("Privacy policy") }}{% endblock %}
{% block summary %}{{ _("What Twinleaf keeps, who can see it, and how to take it with you.") }}{% endblock %}

{% block content %}
<p class="card highlight">
  {% trans %}
  Your space holds exactly two people. There are no ads, no analytics and no strangers.
  {% endtrans %}
</p>

<h2>{{ _("What is stored") }}</h2>
<dl class="card">
  <dt>{{ _("Your account") }}</dt>
  <dd>
    {% trans %}
    Your email address, name, photo, time zone and settings, and a hash of your password if you set
    one. They are kept until you delete your account.
    {% endtrans %}
  </dd>
  <dt>{{ _("What the two of you add") }}</dt>
  <dd>
    {% trans %}
    Answers, notes, photos, plans and everything else in your space, until you delete them or your
    space is deleted. Photos lose their location data. A memory has a place only if you add one.
    {% endtrans %}
  </dd>
  <dt>{{ _("Your signed-in phones") }}</dt>
  <dd>
    {% trans %}
    Each phone's model, when it was last used and its address for notifications, until you sign out
    or leave it unused for 90 days.
    {% endtrans %}
  </dd>
  <dt>{{ _("What you have opened") }}</dt>
  <dd>
    {% trans %}
    What you haven't seen yet, and when you opened an answer or a signal, so that the app can show
    you what is new. Your partner isn't shown this. The kind and time of your notifications are kept
    for up to a year, so that you aren't told twice.
    {% endtrans %}
  </dd>
  <dt>{{ _("Sign-in protection") }}</dt>
  <dd>
    {% trans %}
    Hashes of emailed codes for 10 minutes, and of email and network addresses for up to a day, to
    limit guessing. Twinleaf's logs hold account ids, and nothing that you write.
    {% endtrans %}
  </dd>
</dl>

<h2>{{ _("Who can see what") }}</h2>
<dl class="card">
  <dt>{{ _("Your partner") }}</dt>
  <dd>{{ _("Sees what you add to your space, and your name, photo and time zone.") }}</dd>
  <dt>{{ _("Kept from your partner") }}</dt>
  <dd>
    {% trans %}
    Your email, your devices, anything the app marks as only yours, and each answer until they give
    theirs.
    {% endtrans %}
  </dd>
  <dt>{{ _("Kept from you both") }}</dt>
  <dd>{{ _("What's inside a time capsule, until the day it opens.") }}</dd>
  <dt>{{ _("Whoever runs this server") }}</dt>
  <dd>
    {% trans %}
    Can read everything stored on it, including private reflections and sealed capsules. Twinleaf
    isn't end-to-end encrypted.
    {% endtrans %}
  </dd>
</dl>

<h2>{{ _("Who else receives data") }}</h2>
<dl class="card">
  <dt>{{ _("Hosting and email providers") }}</dt>
  <dd>
    {% trans %}
    Whoever runs this server may use providers to host it and store its photos. Their email provider
    receives your address and each emailed code.
    {% endtrans %}
  </dd>
  <dt>{{ _("Apple and Google") }}</dt>
  <dd>
    {% trans %}
    They deliver notifications, which carry the sender's name and the kind of news, and never what
    you wrote. When you open a map, they receive the area that it shows.
    {% endtrans %}
  </dd>
  <dt>{{ _("Crash reports") }}</dt>
  <dd>
    {% trans %}
    If your app includes Firebase Crashlytics, a crash sends Google a technical report with your
    account id. It never includes what you write or your photos.
    {% endtrans %}
  </dd>
</dl>

<h2>{{ _("Leaving") }}</h2>
<dl class="card">
  <dt>{{ _("Take a copy") }}</dt>
  <dd>{{ _("In the app, you can export everything that you can see, with its photos.") }}</dd>
  <dt>{{ _("Unpair") }}</dt>
  <dd>
    {% trans %}
    Either of you can unpair at any time. Your space closes for you both, and is deleted after 30
    days unless the two of you pair again.
    {% endtrans %}
  </dd>
  <dt>{{ _("Delete your account") }}</dt>
  <dd>
    {% trans %}
    In the app or on this site. Your account and what you added go at once, and your space can no
    longer be restored. Backups follow the policy of whoever runs this server.
    {% endtrans %}
  </dd>
  <dt>{{ _("On your phone") }}</dt>
  <dd>
    {% trans %}
    The app keeps a copy of your space so that it works offline, and removes it when you sign out or
    unpair. Your settings and unsent writing stay, for your account alone.
    {% endtrans %}
  </dd>
</dl>

<h2>{{ _("Who runs this server") }}</h2>
<section class="card">
  {% if operator_name %}
  <p>{% trans %}This server is run by {{ operator_name }}.{% endtrans %}</p>
  {% endif %}
  {% if operator_contact %}
  <p>{% trans %}For questions about your data, contact {{ operator_contact }}.{% endtrans %}</p>
  {% else %}
  <p>{{ _("For questions about your data, ask whoever gave you the app or this address.") }}</p>
  {% endif %}
</section>
{% endblock %}
