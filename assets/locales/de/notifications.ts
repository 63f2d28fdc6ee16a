import type { notifications as english } from '../en/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof english> = {
  title: 'Rondel',
  texts: {
    reminder: 'Zeit für deine Erinnerung',
    moment: 'Nimm dir einen Moment',
    note: 'Eine Notiz für dich',
    routine: 'Nur ein kurzes Hallo',
  },
  notice: 'Bald steht etwas an',
  keepAlive: 'Öffne die App, damit deine Erinnerungen weiterlaufen',
  done: 'Erledigt',
  snooze: 'Später',
  channelName: 'Erinnerungen',
  silentChannelName: 'Stumme Erinnerungen',
};
