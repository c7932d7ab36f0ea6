<resources>
  <string name="app_name">アリーナ観戦帳</string>
</resources>
