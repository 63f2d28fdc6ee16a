import type { notifications as english } from '../en/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof english> = {
  title: 'Rondel',
  texts: {
    reminder: 'Es la hora de tu recordatorio',
    moment: 'Tómate un momento',
    note: 'Una nota para ti',
    routine: 'Solo paso a saludar',
  },
  notice: 'Tienes algo pronto',
  keepAlive: 'Abre la app para seguir recibiendo tus recordatorios',
  done: 'Hecho',
  snooze: 'Posponer',
  channelName: 'Recordatorios',
  silentChannelName: 'Recordatorios silenciosos',
};
