<resources>
  <string name="app_name">Arena Logbook</string>
</resources>
