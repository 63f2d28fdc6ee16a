import type { en } from '../en';
import type { Translation } from '../types';
import { backup } from './backup';
import { calendar } from './calendar';
import { care } from './care';
import { common } from './common';
import { cycle } from './cycle';
import { doses } from './doses';
import { imports } from './imports';
import { insights } from './insights';
import { journal } from './journal';
import { lock } from './lock';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { profile } from './profile';
import { report } from './report';
import { routine } from './routine';
import { scan } from './scan';
import { settings } from './settings';
import { sites } from './sites';
import { today } from './today';
import { widgets } from './widgets';

export const es: Translation<typeof en> = {
  backup,
  calendar,
  care,
  common,
  cycle,
  doses,
  imports,
  insights,
  journal,
  lock,
  notifications,
  onboarding,
  premium,
  profile,
  report,
  routine,
  scan,
  settings,
  sites,
  today,
  widgets,
};
