import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  welcome: {
    title: 'Tu ritmo, en privado',
    message:
      'Un diario con recordatorios para ciclos, anticoncepción y terapia hormonal. Para todos los cuerpos.',
    privacy: { title: 'Se queda en este móvil', message: 'Cifrado, sin cuenta, anuncios ni rastreo' },
    reminders: { title: 'Recordatorios discretos', message: 'Nunca dicen para qué son' },
    journal: { title: 'Con tus palabras', message: 'Anota lo que te importa y oculta el resto' },
    start: 'Empezar',
    restore: 'Restaurar una copia',
  },
  words: {
    title: 'Tu cuerpo, tus palabras',
    message: 'Rondel usa las palabras que elijas. Puedes cambiarlas cuando quieras.',
  },
  lifeStage: {
    title: '¿Qué encaja contigo ahora?',
    message: 'Esto decide lo que ves en «Hoy». Nada es definitivo.',
  },
  method: {
    title: '¿Te recordamos algo?',
    message:
      'Píldora, parche, anillo, inyección o cualquier otra cosa que uses. También puedes añadirlo después.',
    add: 'Añadir un método',
    addHint: 'Anticonceptivos, hormonas, PrEP o medicación',
    addAnother: 'Añadir otro',
    added: 'Añadido',
    import: 'Trae tu historial',
    importHint: 'De Clue, Flo, drip, Salud de Apple o una hoja de cálculo',
  },
  notifications: {
    title: 'Recordatorios que no cuentan nada',
    message:
      'Rondel necesita tu permiso para avisarte a tiempo. Los recordatorios se crean en este móvil y nunca dicen para qué son.',
    exampleText: 'Es la hora de tu recordatorio',
    exampleTime: 'ahora',
    exampleHint: 'Toca «Hecho» en la propia notificación, también en un reloj enlazado.',
    allow: 'Permitir recordatorios',
    notNow: 'Ahora no',
  },
};
