import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  sections: { you: 'Du', reminders: 'Erinnerungen', data: 'Datenschutz und Daten', app: 'Rondel' },
  rows: {
    profile: { title: 'Profil', hint: 'Deine Worte, Zyklusfunktionen und Lebensphase' },
    appearance: { title: 'Darstellung', hint: 'Design, Textgröße, Sprache und Formate' },
    notifications: { title: 'Mitteilungen', hint: 'Text, Ton und Zeitzone' },
    widgets: { title: 'Widgets und Uhr', hint: 'Abhaken und eintragen ohne die App' },
    lock: { title: 'App-Sperre', hint: 'PIN und Biometrie' },
    backup: { title: 'Backup', hint: 'Verschlüsselt, in deiner eigenen Cloud' },
    import: { title: 'Import', hint: 'Verlauf aus einer anderen App mitbringen' },
    export: { title: 'Alle Daten exportieren', hint: 'Als JSON oder CSV' },
    deleteData: { title: 'Alle Daten löschen', hint: 'Alles auf diesem Handy entfernen' },
    premium: { title: 'Premium', hint: 'Einblicke, Widgets und Befund-Scan' },
    about: { title: 'Über Rondel', hint: 'Datenschutz, Lizenzen und Version' },
  },
  appearance: {
    system: 'Wie mein Handy',
    theme: { label: 'Design', light: 'Hell', dark: 'Dunkel' },
    textSize: { label: 'Textgröße', large: 'Groß', larger: 'Größer', largest: 'Am größten' },
    language: { label: 'Sprache' },
    clockFormat: { label: 'Uhrzeit', twelveHour: '12 Stunden', twentyFourHour: '24 Stunden' },
    firstWeekday: { label: 'Woche beginnt am' },
    temperatureUnit: { label: 'Temperatur', celsius: '°C', fahrenheit: '°F' },
  },
  about: {
    version: 'Version {{version}}',
    disclaimerTitle: 'Kein Medizinprodukt und kein Verhütungsmittel',
    disclaimer:
      'Rondel zeigt Daten und das, was du eingetragen hast. Vorhersagen sind Schätzungen. Rat findest du in der Packungsbeilage, in der Apotheke oder in deiner Praxis.',
    privacyTitle: 'Datenschutz',
    privacy: {
      storage:
        'Alles, was du eingibst, liegt verschlüsselt auf diesem Handy. Es gibt kein Konto, keine Werbung und kein Tracking, und wir erhalten keine deiner Daten.',
      backup:
        'Wenn du das Backup einschaltest, geht eine verschlüsselte Datei an den Speicher deiner Wahl. Nur dein Sync-Code öffnet sie.',
      sharing:
        'Ein PDF oder Export ist nicht verschlüsselt und verlässt dieses Handy nur, wenn du die Datei teilst.',
      surfaces:
        'Mitteilungen nennen nie eine Methode oder einen Gesundheitsbegriff. Widgets und Uhr zeigen Details nur, wenn du das wählst.',
      billing: 'Premium kaufst du über deinen App-Store, der nichts über deine Einträge erfährt.',
    },
    licenses: 'Lizenzen',
    licensesHint: 'Die Open-Source-Software in Rondel',
    diagnostics: 'Fehlerprotokoll',
    diagnosticsHint: 'Technische Ereignisse, ohne Gesundheitsdaten',
  },
  diagnostics: {
    hint: 'Dieses Protokoll bleibt auf diesem Handy. Es enthält die letzten technischen Fehler und nichts, was du eingegeben hast.',
    emptyTitle: 'Keine Fehler verzeichnet',
    emptyMessage: 'Wenn etwas schiefgeht, steht hier der technische Name.',
    clear: 'Protokoll leeren',
  },
};
