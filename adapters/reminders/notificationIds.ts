// modules/rondel-native/ios uses the same category and action identifiers.
export const CATEGORY_ID = 'actions';
export const ACTION_TYPES = ['done', 'snooze'] as const;

/** Android fixes a channel's sound at its creation, so each choice has a channel. */
export const CHANNEL_IDS = { audible: 'reminders', silent: 'silent-reminders' } as const;
