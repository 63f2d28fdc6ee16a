import type { widgets as english } from '../en/widgets';
import type { Translation } from '../types';

export const widgets: Translation<typeof english> = {
  surface: {
    day: 'Tag',
    spokenDay: 'Tag {{dayNumber}}',
    today: 'Heute',
    item: 'Erinnerung',
    dueAt: 'Um {{time}}',
    more_one: '{{count}} mehr',
    more_other: '{{count}} mehr',
    doneForToday: 'Für heute erledigt',
    nothingDue: 'Heute nichts fällig',
    nothingMoreDue: 'Nichts mehr fällig',
    done: 'Erledigt',
    doneConfirmation: 'Als erledigt markiert',
    levelConfirmation: 'Gespeichert',
    painLevel: '{{level}} von 10',
    save: 'Speichern',
    close: 'Schließen',
    discreet: { mood: 'Check-in', pain: 'Stufe' },
    detailed: { mood: 'Stimmung', pain: 'Schmerz' },
    empty: { title: 'Ein Anfang', detail: 'Leg in Rondel eine Erinnerung an.' },
    notices: {
      off: { title: 'Ausgeschaltet', detail: 'Schalte es in Rondels Einstellungen ein.' },
      outOfDate: { title: 'Nicht aktuell', detail: 'Öffne Rondel auf deinem Handy.' },
      lapsed: { title: 'Nur mit Premium', detail: 'Deine Erinnerungen laufen weiter.' },
    },
  },
  settings: {
    title: 'Widgets und Uhr',
    preview: 'Vorschau: {{text}}',
    style: 'Stil',
    styles: { discreet: 'Diskret', detailed: 'Ausführlich' },
    styleHints: {
      discreet: 'Keine Namen, keine Gesundheitsbegriffe, keine Pausentage. „Erledigt“ geht trotzdem.',
      detailed:
        'Namen, Dosen und Pausentage sind sichtbar. Wer deinen Startbildschirm sieht, kann sie lesen, auch mit App-Sperre.',
    },
    widgets: {
      ios: { label: 'Widgets', hint: 'Home-Bildschirm und Sperrbildschirm' },
      android: { label: 'Widgets', hint: 'Auf dem Startbildschirm' },
    },
    watch: {
      ios: {
        label: 'App für Apple Watch',
        hint: '„Erledigt“, Stimmung, Schmerz und der Kreis auf dem Zifferblatt',
      },
      android: {
        label: 'App für Wear OS',
        hint: '„Erledigt“, Stimmung, Schmerz und der Kreis auf dem Zifferblatt',
      },
    },
    storage: {
      ios: 'Was ein Widget oder die Uhr zeigt, liegt außerhalb deines verschlüsselten Tagebuchs, ebenso ein Tippen bis zum nächsten Öffnen von Rondel. Dein Gerätecode schützt beides weiterhin.',
      android:
        'Die Uhr ist immer diskret, weil Google ihre Daten weiterleiten kann, wenn dein Handy außer Reichweite ist.',
    },
    freeWatch:
      'Erinnerungen und ihre Taste „Erledigt“ erreichen eine gekoppelte Uhr auch ohne all das und ohne Premium.',
    setup: 'So fügst du sie hinzu',
    addWidget: 'Ein Widget',
    addWidgetSteps: {
      ios: {
        first: 'Halte den Home-Bildschirm oder den Sperrbildschirm gedrückt.',
        second:
          'Tippe auf „Bearbeiten“, dann auf „Widget hinzufügen“. Tippe auf dem Sperrbildschirm auf „Anpassen“.',
        third: 'Wähle Rondel und eine Größe. Die Tasten brauchen iOS 17 oder neuer.',
      },
      android: {
        first: 'Halte eine freie Stelle auf dem Startbildschirm gedrückt.',
        second: 'Tippe auf „Widgets“ und suche Rondel.',
        third: 'Zieh das kleine oder das breite an seinen Platz.',
      },
    },
    addWatch: 'Die Uhr-App und ihr Kreis',
    addWatchSteps: {
      ios: {
        first: 'Öffne die Watch-App auf deinem iPhone und installiere Rondel.',
        second: 'Halte auf der Uhr das Zifferblatt gedrückt und tippe auf „Bearbeiten“.',
        third: 'Tippe auf eine Komplikation und wähle Rondel.',
      },
      android: {
        first: 'Öffne den Play Store auf deiner Uhr und installiere Rondel.',
        second: 'Halte das Zifferblatt gedrückt und tippe auf „Bearbeiten“.',
        third: 'Tippe auf eine Zusatzfunktion und wähle Rondel.',
      },
    },
  },
};
