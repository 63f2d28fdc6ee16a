export const settings = {
  sections: { you: 'You', reminders: 'Reminders', data: 'Privacy and data', app: 'Rondel' },
  rows: {
    profile: { title: 'Profile', hint: 'Your words, cycle features and life stage' },
    appearance: { title: 'Appearance', hint: 'Theme, text size, language and formats' },
    notifications: { title: 'Notifications', hint: 'Text, sound and time zone' },
    widgets: { title: 'Widgets and watch', hint: 'Done and quick log outside the app' },
    lock: { title: 'App lock', hint: 'PIN and biometrics' },
    backup: { title: 'Backup', hint: 'Encrypted, in your own cloud' },
    import: { title: 'Import', hint: 'Bring your history from another app' },
    export: { title: 'Export all data', hint: 'As JSON or CSV' },
    deleteData: { title: 'Delete all data', hint: 'Erase everything on this phone' },
    premium: { title: 'Premium', hint: 'Insights, widgets and lab scanning' },
    about: { title: 'About', hint: 'Privacy, licences and version' },
  },
  appearance: {
    system: 'Like my phone',
    theme: { label: 'Theme', light: 'Light', dark: 'Dark' },
    textSize: { label: 'Text size', large: 'Large', larger: 'Larger', largest: 'Largest' },
    language: { label: 'Language' },
    clockFormat: { label: 'Clock', twelveHour: '12-hour', twentyFourHour: '24-hour' },
    firstWeekday: { label: 'Week starts on' },
    temperatureUnit: { label: 'Temperature', celsius: '°C', fahrenheit: '°F' },
  },
  about: {
    version: 'Version {{version}}',
    disclaimerTitle: 'Not a medical device or a contraceptive',
    disclaimer:
      'Rondel shows dates and what you recorded. Predictions are estimates. For advice, check your leaflet or ask a pharmacist or clinician.',
    privacyTitle: 'Privacy',
    privacy: {
      storage:
        'Everything you enter is stored encrypted on this phone. There is no account, no advertising and no analytics, and we receive none of your data.',
      backup:
        'If you turn on backup, an encrypted file goes to the storage you choose. Only your sync code opens it.',
      sharing: 'A PDF or an export is not encrypted. It leaves this phone only when you share it.',
      surfaces:
        'Notifications never name a method or a health term. Widgets and the watch show details only if you choose that.',
      billing: 'Premium is bought through your app store, which learns nothing about your entries.',
    },
    licenses: 'Licences',
    licensesHint: 'The open-source software in Rondel',
    diagnostics: 'Problem log',
    diagnosticsHint: 'Technical events, without health data',
  },
  diagnostics: {
    hint: 'This log stays on this phone. It holds the latest technical errors and nothing that you entered.',
    emptyTitle: 'No problems recorded',
    emptyMessage: 'If something goes wrong, its technical name appears here.',
    clear: 'Clear the log',
  },
} as const;
