<resources>
  <string name="open_phone">Abre Rondel en tu teléfono.</string>
  <string name="save_failed">No se ha guardado. Inténtalo de nuevo.</string>
</resources>
