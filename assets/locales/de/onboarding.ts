import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  welcome: {
    title: 'Dein Rhythmus, ganz privat',
    message: 'Ein Tagebuch mit Erinnerungen für Zyklus, Verhütung und Hormontherapie. Für alle Körper.',
    privacy: {
      title: 'Bleibt auf diesem Handy',
      message: 'Verschlüsselt, ohne Konto, Werbung oder Tracking',
    },
    reminders: { title: 'Diskrete Erinnerungen', message: 'Sie verraten nie, worum es geht' },
    journal: {
      title: 'In deinen Worten',
      message: 'Halte fest, was dir wichtig ist, und blende den Rest aus',
    },
    start: 'Los geht’s',
    restore: 'Backup wiederherstellen',
  },
  words: {
    title: 'Dein Körper, deine Worte',
    message: 'Rondel verwendet die Worte, die du wählst. Du kannst sie jederzeit ändern.',
  },
  lifeStage: {
    title: 'Was passt gerade zu dir?',
    message: 'Danach richtet sich, was „Heute“ zeigt. Nichts davon ist endgültig.',
  },
  method: {
    title: 'Sollen wir dich an etwas erinnern?',
    message: 'Pille, Pflaster, Ring, Spritze oder was du sonst nimmst. Das geht auch später.',
    add: 'Methode hinzufügen',
    addHint: 'Verhütung, Hormone, PrEP oder Medikamente',
    addAnother: 'Weitere hinzufügen',
    added: 'Hinzugefügt',
    import: 'Verlauf mitbringen',
    importHint: 'Aus Clue, Flo, drip, Apple Health oder einer Tabelle',
  },
  notifications: {
    title: 'Erinnerungen, die nichts verraten',
    message:
      'Rondel braucht deine Erlaubnis, um dich pünktlich zu erinnern. Erinnerungen entstehen auf diesem Handy und nennen nie, worum es geht.',
    exampleText: 'Zeit für deine Erinnerung',
    exampleTime: 'jetzt',
    exampleHint: 'Tippe direkt in der Mitteilung auf „Erledigt“, auch auf einer gekoppelten Uhr.',
    allow: 'Erinnerungen erlauben',
    notNow: 'Nicht jetzt',
  },
};
