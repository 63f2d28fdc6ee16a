import { Platform } from 'react-native';

/** iOS has no key that closes a number pad or a multiline field's keyboard. Android has Back. */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';
