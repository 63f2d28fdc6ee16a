import type { CareDependencies } from './care';
import type { CoreDependencies } from './core';
import type { PremiumDependencies } from './premium';
import type { ReminderDependencies } from './reminders';
import type { SecurityDependencies } from './security';
import type { WidgetDependencies } from './widgets';

/** Everything that differs between a phone, the browser preview and a test. */
export type Dependencies = CoreDependencies &
  ReminderDependencies &
  CareDependencies &
  SecurityDependencies &
  PremiumDependencies &
  WidgetDependencies;
