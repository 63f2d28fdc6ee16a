import type { imports as english } from '../en/imports';
import type { Translation } from '../types';

export const imports: Translation<typeof english> = {
  title: 'Import',
  heading: 'Verlauf mitbringen',
  message:
    'Deine Datei wird auf diesem Handy gelesen. Du siehst, was darin ist, bevor etwas gespeichert wird.',
  sources: {
    clue: {
      name: 'Clue',
      hint: 'Zip-, JSON- oder .cluedata-Datei',
      firstStep:
        'Öffne in Clue die Einstellungen, dann „Meine Daten herunterladen“, und kopiere das angezeigte Passwort.',
      secondStep: 'Speichere die Zip-Datei aus dem Link in der E-Mail von Clue und wähle sie hier.',
    },
    flo: {
      name: 'Flo',
      hint: 'JSON-Datei oder ihr Zip',
      firstStep: 'Öffne in Flo die Hilfe, dann „Kontakt“, und bitte um deine Daten als JSON.',
      secondStep: 'Speichere die Datei aus der E-Mail von Flo und wähle sie hier.',
    },
    appleHealth: {
      name: 'Apple Health',
      hint: 'Zip- oder XML-Datei',
      firstStep: 'Tippe in Health auf dein Bild, dann auf „Alle Gesundheitsdaten exportieren“.',
      secondStep: 'Sichere den Export in „Dateien“ und wähle ihn hier. Nur das Zyklusprotokoll wird gelesen.',
    },
    drip: {
      name: 'drip',
      hint: 'CSV-Datei',
      firstStep: 'Öffne in drip die Einstellungen, dann die Daten, und tippe auf „Export data“.',
      secondStep: 'Speichere die CSV-Datei und wähle sie hier.',
    },
    spreadsheet: {
      name: 'Tabelle',
      hint: 'Deine eigene Tabelle, als CSV gespeichert',
      firstStep:
        'Nenne zwei Spalten „Datum“ und „Stärke“ (Spuren, leicht, mittel oder stark) oder „Beginn“ und „Ende“.',
      secondStep: 'Speichere sie als CSV (UTF-8) und wähle sie hier.',
    },
    rondel: {
      name: 'Rondel',
      hint: 'Ein JSON-Export aus dieser App',
      firstStep: 'Öffne in Rondel die Einstellungen, dann „Alle Daten exportieren“, und wähle JSON.',
      secondStep: 'Wähle diese Datei hier. Sie ersetzt alles in Rondel auf diesem Handy.',
    },
  },
  instructions: 'So bekommst du die Datei',
  chooseFile: 'Datei wählen',
  chooseAnotherFile: 'Andere Datei wählen',
  ownEntriesHint:
    'Was du in Rondel eingetragen hast, bleibt immer, und einen Import kannst du später entfernen.',
  reading: 'Deine Datei wird gelesen',
  readingMessage: 'Eine große Datei kann einige Minuten dauern. Lass Rondel geöffnet.',
  writing: 'Dein Verlauf wird gespeichert',
  writingMessage: 'Wenn du abbrichst, wird nichts gespeichert.',
  percent: '{{percent}} %',
  cancelled: 'Abgebrochen. Nichts wurde importiert.',
  password: {
    title: 'Diese Datei hat ein Passwort',
    message: 'Die andere App hat es dir gezeigt oder geschickt, als du deine Daten angefordert hast.',
    label: 'Passwort der Datei',
    hint: 'Dient nur zum Öffnen dieser Datei und wird nicht gespeichert.',
    wrong: 'Dieses Passwort öffnet die Datei nicht.',
    open: 'Datei öffnen',
  },
  dateOrder: {
    title: 'Welches Datum ist {{example}}?',
    message: 'Deine Antwort gilt für jedes Datum in der Datei.',
    dayFirst: 'Tag zuerst',
    monthFirst: 'Monat zuerst',
  },
  preview: {
    title: 'Bereit zum Import',
    span: '{{source}}, {{startDate}} bis {{endDate}}',
    singleDate: '{{source}}, {{date}}',
    journal: 'Tagebuch',
    entryCount_one: '{{count}} Eintrag',
    entryCount_other: '{{count}} Einträge',
    excludedCycles_one:
      '{{count}} Zyklus war ausgeblendet oder eine Schwangerschaft und zählt nicht für die Schätzung.',
    excludedCycles_other:
      '{{count}} Zyklen waren ausgeblendet oder Schwangerschaften und zählen nicht für die Schätzung.',
    assumedFlow_one: '{{count}} Tag hat in der Datei keine Stärke und wird als mittel gespeichert.',
    assumedFlow_other: '{{count}} Tage haben in der Datei keine Stärke und werden als mittel gespeichert.',
    emptyTitle: 'Nichts Neues zu importieren',
    emptyMessage: 'Die Datei wurde gelesen, enthält aber nichts, was in Rondel fehlt.',
    confirm: 'Jetzt importieren',
  },
  skipped: {
    title: 'Wird übersprungen',
    line: 'Zeile {{lineNumber}}: {{value}}',
    examples: '{{examples}} und mehr',
    reasons: {
      ownEntry: 'Schon von dir eingetragen',
      alreadyImported: 'Schon importiert',
      futureDate: 'Tage in der Zukunft',
      invalidDate: 'Ungültige oder unlesbare Datumsangaben',
      invalidRange: 'Das Ende liegt vor dem Beginn',
      longRange: 'Länger als drei Wochen, daher bleibt nur der erste Tag',
      invalidRow: 'Zeilen, die nicht zu den Spalten passen',
      invalidValue: 'Unlesbare Werte',
      implausibleTemperature: 'Temperaturen außerhalb von 34–42 °C oder 93–108 °F',
      excludedValue: 'Messwerte, die du in der anderen App ausgeklammert hast',
      secondValue: 'Ein zweiter Messwert am selben Tag',
      tooLong: 'Zu langer Text',
      unsupported: 'Dinge, die Rondel nicht importiert',
    },
  },
  done: {
    title: 'Dein Verlauf ist da',
    hint: 'Die gewählte Datei liegt noch dort, wo du sie gespeichert hast, und andere Apps können sie vielleicht lesen.',
    openCalendar: 'Kalender öffnen',
    continue: 'Weiter',
  },
  replace: {
    title: 'Diesen Export verwenden?',
    message: 'Er wurde geprüft und ist vollständig.',
    madeAt: 'Export vom {{date}}',
    warning: 'Der Export ersetzt alles in Rondel auf diesem Handy. Das lässt sich nicht rückgängig machen.',
    doseAdvice:
      'Dosen, die du nach dem Export eingetragen hast, erscheinen als nicht eingetragen, auch wenn du sie genommen hast.',
    confirm: 'Durch Export ersetzen',
    done: 'Dein Export ist importiert',
  },
  history: {
    title: 'Frühere Importe',
    name: '{{source}}, {{date}}',
    summary: '{{days}} · {{entries}}',
    remove: 'Import entfernen: {{name}}',
    removeTitle: 'Diesen Import entfernen?',
    removeMessage:
      'Die Tage und Einträge daraus werden gelöscht. Was du selbst eingetragen oder bearbeitet hast, bleibt.',
    removeConfirm: 'Import entfernen',
    removed: 'Import entfernt',
  },
  errors: {
    title: 'Nichts wurde importiert',
    notRecognized:
      'Diese Datei wird nicht erkannt. Wähle einen Export aus Clue, Flo, drip, Apple Health oder Rondel oder eine CSV-Datei mit „Datum“ und „Stärke“ oder „Beginn“ und „Ende“ über den Spalten.',
    empty: 'Diese Datei ist leer. Speichere oder lade sie erneut.',
    tooLarge: 'Diese Datei enthält mehr als 50 MB. Nur ein Export aus Apple Health darf größer sein.',
    notUtf8: 'Diese Datei ist kein UTF-8-Text. Wenn es eine Tabelle ist, speichere sie als „CSV UTF-8“.',
    workbook: 'Das ist eine Arbeitsmappe. Speichere das Blatt als CSV (UTF-8) und wähle diese Datei.',
    damaged: 'Diese Datei ist unvollständig oder beschädigt. Speichere oder lade sie erneut.',
    unclosedQuote:
      'In Zeile {{lineNumber}} steht ein Anführungszeichen falsch. Korrigiere es und speichere die Datei erneut.',
    duplicateColumn: 'Zwei Spalten bedeuten dasselbe: {{value}}. Benenne eine um oder entferne sie.',
    unsupportedArchive:
      'Diese Art von Archiv lässt sich hier nicht öffnen. Entpacke es und wähle die Datei darin.',
    backup:
      'Das ist ein Rondel-Backup. Öffne es in den Einstellungen unter „Backup“ mit „Backup wiederherstellen“.',
    newerVersion:
      'Dieser Export stammt aus einer neueren Version von Rondel. Aktualisiere die App und versuche es erneut.',
    storageFull: 'Der Speicher dieses Handys ist voll. Schaffe Platz und versuche es erneut.',
    unknown: 'Etwas ist schiefgelaufen. Bitte versuche es erneut.',
  },
  export: {
    title: 'Alle Daten exportieren',
    heading: 'Nimm deine Daten mit',
    message: 'Alles, was du eingetragen hast, auch Notizen und Sex.',
    json: 'JSON',
    jsonHint: 'Eine vollständige Datei, die Rondel wieder importieren kann',
    csv: 'CSV',
    csvHint: 'Tabellen für eine Tabellen-App, in einer Zip-Datei',
    warningTitle: 'Die Datei ist nicht verschlüsselt',
    warning: 'Wer sie bekommt, kann sie lesen. Speichere sie nur an einem Ort, dem du vertraust.',
    backupHint: 'Für eine verschlüsselte Kopie nutze „Backup“ in den Einstellungen.',
    confirm: 'Exportieren',
  },
};
