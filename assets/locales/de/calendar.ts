import type { calendar as english } from '../en/calendar';
import type { Translation } from '../types';

export const calendar: Translation<typeof english> = {
  previousMonth: 'Voriger Monat',
  nextMonth: 'Nächster Monat',
  previousYear: 'Voriges Jahr',
  nextYear: 'Nächstes Jahr',
  chooseMonth: 'Monat wählen',
  chooseMonthLabel: '{{month}}, anderen Monat wählen',
  goToToday: 'Zu heute',
  markers: { use: 'Dosis', therapy: 'Therapie', change: 'Wechsel', appointment: 'Termin', entry: 'Eintrag' },
  legend: {
    estimated: 'Geschätzt',
    window: 'Fruchtbare Tage',
    ovulation: 'Eisprung',
    break: 'Pause',
    outlined: 'Nicht erledigt',
  },
  spoken: {
    today: 'heute',
    bleeding: '{{term}}: {{level}}',
    use: { done: 'Dosis erledigt', planned: 'Dosis geplant', notDone: 'Dosis nicht erledigt' },
    therapy: { done: 'Therapie erledigt', planned: 'Therapie geplant', notDone: 'Therapie nicht erledigt' },
    change: { done: 'Wechsel erledigt', planned: 'Wechsel geplant', notDone: 'Wechsel nicht erledigt' },
    appointment: 'Termin',
    entry: 'Tagebucheintrag',
  },
  day: {
    estimatedBleeding: '{{term}} (geschätzt)',
    window: 'Geschätzte fruchtbare Tage',
    ovulation: 'Geschätzter Eisprung',
    break: 'Pausentag',
    addLabel: 'Zu diesem Tag hinzufügen',
    addEntry: 'Tagebucheintrag',
    addAppointment: 'Termin',
    emptyPastTitle: 'Nichts eingetragen',
    emptyPastMessage: 'Eintrag oder Termin hinzufügen',
    emptyFutureTitle: 'Nichts geplant',
    emptyFutureMessage: 'Termin hinzufügen',
  },
  cycleSection: 'Dein Zyklus',
  logRangeHint: 'Ein Tag oder mehrere vergangene Tage',
};
