import type { Scene } from '../types';
import { CARE_SCENES } from './care';
import { CYCLE_SCENES } from './cycle';
import { IMPORTS_SCENES } from './imports';
import { PREMIUM_SCENES } from './premium';
import { ROUTINE_SCENES } from './routine';
import { SECURITY_SCENES } from './security';
import { SETTINGS_SCENES } from './settings';
import { TODAY_SCENES } from './today';
import { WIDGETS_SCENES } from './widgets';

export const SCENES: Scene[] = [
  ...CARE_SCENES,
  ...CYCLE_SCENES,
  ...IMPORTS_SCENES,
  ...PREMIUM_SCENES,
  ...ROUTINE_SCENES,
  ...SECURITY_SCENES,
  ...SETTINGS_SCENES,
  ...TODAY_SCENES,
  ...WIDGETS_SCENES,
];
