export const onboarding = {
  welcome: {
    title: 'Your rhythm, kept private',
    message: 'A journal with reminders for cycles, contraception and hormone therapy. For all bodies.',
    privacy: { title: 'Stays on this phone', message: 'Encrypted, with no account, ads or analytics' },
    reminders: { title: 'Discreet reminders', message: 'They never say what they are for' },
    journal: { title: 'In your own words', message: 'Track what matters to you and hide the rest' },
    start: 'Get started',
    restore: 'Restore a backup',
  },
  words: {
    title: 'Your body, your words',
    message: 'Rondel uses the words you choose. You can change them any time.',
  },
  lifeStage: {
    title: 'What fits you now?',
    message: 'This decides what Today shows. Nothing here is final.',
  },
  method: {
    title: 'Anything to be reminded of?',
    message: 'A pill, patch, ring, injection or anything else you take. You can also add it later.',
    add: 'Add a method',
    addHint: 'Birth control, hormones, PrEP or medication',
    addAnother: 'Add another',
    added: 'Added',
    import: 'Bring your history',
    importHint: 'From Clue, Flo, drip, Apple Health or a spreadsheet',
  },
  notifications: {
    title: 'Reminders that say nothing',
    message:
      'Rondel needs your permission to remind you on time. Reminders are made on this phone and never name what they are for.',
    exampleText: 'Time for your reminder',
    exampleTime: 'now',
    exampleHint: 'Tap Done right in the notification, also on a paired watch.',
    allow: 'Allow reminders',
    notNow: 'Not now',
  },
} as const;
