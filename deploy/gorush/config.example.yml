# Copy this file to config.yml. docs/notifications.md explains the credentials.
core:
  # Reports undelivered pushes in the response, which the API logs.
  sync: true

# Enable only the platforms that have credentials. gorush exits if an enabled platform has none,
# and if no platform is enabled.
ios:
  enabled: false
  key_type: p8
  key_path: /etc/gorush/apns-key.p8
  key_id: ''
  team_id: ''
  production: true

android:
  enabled: false
  key_path: /etc/gorush/firebase-service-account.json

log:
  hide_token: true
  hide_messages: true
