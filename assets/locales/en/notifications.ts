export const notifications = {
  title: 'Rondel',
  texts: {
    reminder: 'Time for your reminder',
    moment: 'Take a moment',
    note: 'A note for you',
    routine: 'Just checking in',
  },
  notice: 'Something is coming up',
  keepAlive: 'Open the app to keep your reminders coming',
  done: 'Done',
  snooze: 'Snooze',
  channelName: 'Reminders',
  silentChannelName: 'Silent reminders',
} as const;
