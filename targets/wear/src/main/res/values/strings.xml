<resources>
  <string name="app_name" translatable="false">Rondel</string>
  <string name="open_phone">Open Rondel on your phone.</string>
  <string name="save_failed">That wasn’t saved. Try again.</string>
</resources>
