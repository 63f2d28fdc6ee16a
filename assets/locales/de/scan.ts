import type { scan as english } from '../en/scan';
import type { Translation } from '../types';

export const scan: Translation<typeof english> = {
  title: 'Befund scannen',
  message: 'Dein Befund wird auf diesem Handy gelesen. Du prüfst die Werte, bevor etwas gespeichert wird.',
  sources: {
    pdf: { title: 'PDF wählen', subtitle: 'Am genauesten, wenn dein Labor eines geschickt hat' },
    camera: { title: 'Foto aufnehmen', subtitle: 'Eine Seite, flach und gut beleuchtet' },
    photo: { title: 'Foto wählen', subtitle: 'Bild oder Screenshot einer Seite' },
  },
  limits: 'Bis zu {{megabytes}} MB und {{pageCount}} Seiten. Rondel behält keine Kopie des Befunds.',
  enterManually: 'Werte selbst eingeben',
  openSettings: 'Einstellungen öffnen',
  reading: 'Dein Befund wird gelesen',
  readingPage: 'Seite {{pageNumber}} von {{pageCount}} wird gelesen',
  failures: {
    cameraDenied: {
      title: 'Die Kamera ist für Rondel aus',
      message: 'Du kannst stattdessen ein PDF wählen oder die Kamera in den Handy-Einstellungen erlauben.',
    },
    tooLarge: {
      title: 'Diese Datei ist zu groß',
      message: 'Rondel liest Dateien bis {{megabytes}} MB. Versuche ein Foto der Seite mit deinen Werten.',
    },
    tooManyPages: {
      title: 'Dieses PDF hat zu viele Seiten',
      message: 'Rondel liest bis zu {{pageCount}} Seiten. Versuche ein Foto der Seite mit deinen Werten.',
    },
    passwordProtected: {
      title: 'Dieses PDF hat ein Passwort',
      message:
        'Öffne es in einer anderen App, mach einen Screenshot deiner Werte und wähle dann hier dieses Bild.',
    },
    unreadable: {
      title: 'Diese Datei ließ sich nicht lesen',
      message: 'Sie ist vielleicht beschädigt oder weder PDF noch Bild. Nichts wurde gespeichert.',
    },
    noRows: {
      title: 'Keine Werte gefunden',
      message:
        'Rondel sucht einen Testnamen mit einem Wert daneben. Ein schärferes Foto oder das PDF kann helfen.',
    },
  },
  review: {
    title: 'Werte prüfen',
    titleOfSeveral: 'Befund {{reportNumber}} von {{reportCount}}',
    hint: 'Vergleiche Werte und Kommas mit der Seite. Tippe auf einen Wert, um ihn zu finden oder zu ändern.',
    dateMissing: 'Im Befund wurde kein Datum gefunden.',
    dateAmbiguous: 'Welches Datum meint der Befund?',
    page: 'Seite {{pageNumber}} von {{pageCount}}',
    pageImage: 'Dein Befund, Seite {{pageNumber}} von {{pageCount}}',
    nextPage: 'Nächste Seite',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    save_one: '{{count}} Wert speichern',
    save_other: '{{count}} Werte speichern',
    saved: 'Werte gespeichert',
    fixFirst: 'Es fehlt etwas. Prüfe das markierte Feld.',
  },
};
