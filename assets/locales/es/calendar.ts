import type { calendar as english } from '../en/calendar';
import type { Translation } from '../types';

export const calendar: Translation<typeof english> = {
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  previousYear: 'Año anterior',
  nextYear: 'Año siguiente',
  chooseMonth: 'Ir a un mes',
  chooseMonthLabel: '{{month}}, ir a otro mes',
  goToToday: 'Ir a hoy',
  markers: { use: 'Uso', therapy: 'Terapia', change: 'Cambio', appointment: 'Cita', entry: 'Entrada' },
  legend: {
    estimated: 'Estimación',
    window: 'Ventana fértil',
    ovulation: 'Ovulación',
    break: 'Descanso',
    outlined: 'Sin hacer',
  },
  spoken: {
    today: 'hoy',
    bleeding: '{{term}}: {{level}}',
    use: { done: 'dosis hecha', planned: 'dosis prevista', notDone: 'dosis sin hacer' },
    therapy: { done: 'terapia hecha', planned: 'terapia prevista', notDone: 'terapia sin hacer' },
    change: { done: 'cambio hecho', planned: 'cambio previsto', notDone: 'cambio sin hacer' },
    appointment: 'cita',
    entry: 'entrada del diario',
  },
  day: {
    estimatedBleeding: '{{term}} (estimación)',
    window: 'Ventana fértil estimada',
    ovulation: 'Ovulación estimada',
    break: 'Día de descanso',
    addLabel: 'Añadir a este día',
    addEntry: 'Entrada del diario',
    addAppointment: 'Cita',
    emptyPastTitle: 'Nada anotado',
    emptyPastMessage: 'Añade una entrada o una cita',
    emptyFutureTitle: 'Nada previsto',
    emptyFutureMessage: 'Añade una cita',
  },
  cycleSection: 'Tu ciclo',
  logRangeHint: 'Un día o varios días pasados',
};
