<section class="card">
  <dl>
    <dt>{{ _("Your space closes for you both") }}</dt>
    <dd>
      {% trans %}
      If you are paired, you are unpaired first. Neither of you can open or export your space after
      that, so export what you want to keep from the app.
      {% endtrans %}
    </dd>
    <dt>{{ _("Your account goes at once") }}</dt>
    <dd>{{ _("So do the notes, answers and photos that you added.") }}</dd>
    <dt>{{ _("Nothing can bring it back") }}</dt>
    <dd>
      {% trans %}
      Pairing again won't restore your space, for you or your partner. What's left of it is deleted
      30 days after it closed.
      {% endtrans %}
    </dd>
  </dl>
</section>
