import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { CareRoutes } from './care';
import type { CycleRoutes } from './cycle';
import type { ImportRoutes } from './imports';
import type { PremiumRoutes } from './premium';
import type { RoutineRoutes } from './routine';
import type { SecurityRoutes } from './security';
import type { SettingsRoutes } from './settings';
import type { TabRoutes } from './tabs';
import type { TodayRoutes } from './today';
import type { WidgetRoutes } from './widgets';

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & CareRoutes &
  CycleRoutes &
  ImportRoutes &
  PremiumRoutes &
  RoutineRoutes &
  SecurityRoutes &
  SettingsRoutes &
  TodayRoutes &
  WidgetRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** The screen component of each route in `Routes`. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>>;
};

declare global {
  // React Navigation types useNavigation through this global interface.
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
