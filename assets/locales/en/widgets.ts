export const widgets = {
  /** Shown on widgets and watches. Everything here except `detailed` appears in the discreet style too. */
  surface: {
    day: 'Day',
    spokenDay: 'Day {{dayNumber}}',
    today: 'Today',
    item: 'Reminder',
    dueAt: 'Due {{time}}',
    more_one: '{{count}} more',
    more_other: '{{count}} more',
    doneForToday: 'Done for today',
    nothingDue: 'Nothing due today',
    nothingMoreDue: 'Nothing more due',
    done: 'Done',
    doneConfirmation: 'Marked as done',
    levelConfirmation: 'Saved',
    painLevel: '{{level}} of 10',
    save: 'Save',
    close: 'Close',
    discreet: { mood: 'Check in', pain: 'Level' },
    detailed: { mood: 'Mood', pain: 'Pain' },
    empty: { title: 'A fresh start', detail: 'Add a reminder in Rondel.' },
    notices: {
      off: { title: 'Turned off', detail: 'Turn it on in Rondel’s settings.' },
      outOfDate: { title: 'Out of date', detail: 'Open Rondel on your phone to refresh.' },
      lapsed: { title: 'Needs Premium', detail: 'Your reminders keep coming.' },
    },
  },
  settings: {
    title: 'Widgets and watch',
    preview: 'Preview: {{text}}',
    style: 'Style',
    styles: { discreet: 'Discreet', detailed: 'Detailed' },
    styleHints: {
      discreet: 'No names, no health words and no break days. Done works all the same.',
      detailed:
        'Names, doses and break days show. Anyone who sees your home screen can read them, even with the app lock on.',
    },
    widgets: {
      ios: { label: 'Widgets', hint: 'Home Screen and Lock Screen' },
      android: { label: 'Widgets', hint: 'On the home screen' },
    },
    watch: {
      ios: { label: 'Apple Watch app', hint: 'Done, mood, pain and the ring on your watch face' },
      android: { label: 'Wear OS app', hint: 'Done, mood, pain and the ring on your watch face' },
    },
    storage: {
      ios: 'What a widget or the watch shows is kept outside your encrypted journal, and so is a tap until Rondel next opens. Your passcode still protects both.',
      android:
        'The watch is always discreet, because Google may pass its data along when your phone is out of reach.',
    },
    freeWatch:
      'Reminders and their Done button reach a paired watch without any of this, and without Premium.',
    setup: 'How to add them',
    addWidget: 'A widget',
    addWidgetSteps: {
      ios: {
        first: 'Touch and hold the Home Screen or the Lock Screen.',
        second: 'Tap Edit, then Add Widget. On the Lock Screen, tap Customize.',
        third: 'Choose Rondel and a size. The buttons need iOS 17 or later.',
      },
      android: {
        first: 'Touch and hold an empty spot on the home screen.',
        second: 'Tap Widgets and find Rondel.',
        third: 'Drag the small or the wide one into place.',
      },
    },
    addWatch: 'The watch app and its ring',
    addWatchSteps: {
      ios: {
        first: 'Open the Watch app on your iPhone and install Rondel.',
        second: 'On the watch, touch and hold the face, then tap Edit.',
        third: 'Tap a complication and choose Rondel.',
      },
      android: {
        first: 'Open the Play Store on your watch and install Rondel.',
        second: 'Touch and hold the watch face, then tap Edit.',
        third: 'Tap a complication and choose Rondel.',
      },
    },
  },
} as const;
