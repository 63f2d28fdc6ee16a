<resources>
  <string name="open_phone">Öffne Rondel auf deinem Handy.</string>
  <string name="save_failed">Das wurde nicht gespeichert. Versuch es noch einmal.</string>
</resources>
