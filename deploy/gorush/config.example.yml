# Copy this file to config.yml. docs/notifications.md explains the credentials.
core:
  # Reports undelivered pushes in the response, which the API logs.
  sync: true

ios:
  enabled: true
  key_type: p8
  key_path: /etc/gorush/apns-key.p8
  key_id: ''
  team_id: ''
  production: true

android:
  enabled: true
  key_path: /etc/gorush/firebase-service-account.json

log:
  hide_token: true
  hide_messages: true
