import { DarkTheme, DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType } from 'react';
import type { StoreApi } from 'zustand';
import { OverlayProvider } from '../components/providers/OverlayProvider';
import { ProfileProvider } from '../components/providers/ProfileProvider';
import { useProfile } from '../hooks/useProfile';
import { OnboardingScreen } from '../screens/Onboarding';
import { useTheme } from '../theme/useTheme';
import type { RootRoutes } from './routes';
import { CARE_SCREENS } from './stacks/care';
import { CYCLE_SCREENS } from './stacks/cycle';
import { IMPORTS_SCREENS } from './stacks/imports';
import { PREMIUM_SCREENS } from './stacks/premium';
import { ROUTINE_SCREENS } from './stacks/routine';
import { SECURITY_SCREENS } from './stacks/security';
import { SETTINGS_SCREENS } from './stacks/settings';
import { TODAY_SCREENS } from './stacks/today';
import { WIDGETS_SCREENS } from './stacks/widgets';
import { TabNavigator } from './TabNavigator';
import { useNotificationRouting } from './useNotificationRouting';

const Stack = createNativeStackNavigator<RootRoutes>();

// Object.entries loses the pairing of route name and props, which each ScreenMap has already checked.
export const STACK_SCREENS = Object.entries({
  ...CARE_SCREENS,
  ...CYCLE_SCREENS,
  ...IMPORTS_SCREENS,
  ...PREMIUM_SCREENS,
  ...ROUTINE_SCREENS,
  ...SECURITY_SCREENS,
  ...SETTINGS_SCREENS,
  ...TODAY_SCREENS,
  ...WIDGETS_SCREENS,
}) as [keyof RootRoutes, ComponentType][];

const NotificationRouter = () => {
  useNotificationRouting();
  return null;
};

const RootStack = () => {
  const { isOnboarded } = useProfile();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* A new key closes these screens when a restore ends onboarding or delete-all returns to it. */}
      <Stack.Group navigationKey={isOnboarded ? 'onboarded' : 'onboarding'}>
        {STACK_SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
};

type Props = {
  /** Outlives the navigator, so that the same route returns after the app is unlocked. */
  stateStore: StoreApi<{ state?: NavigationState }>;
};

const Navigation = ({ stateStore }: Props) => {
  const { isDark, colors } = useTheme();
  const { isOnboarded } = useProfile();
  const [initialState] = useState(() => {
    // Erasing from the lock screen returns to onboarding, where the earlier routes no longer apply.
    const { state } = stateStore.getState();
    return state?.routes[0]?.name === (isOnboarded ? 'Tabs' : 'Onboarding') ? state : undefined;
  });
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background, card: colors.background },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onStateChange={(state) => stateStore.setState({ state })}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {/* Its own overlays: sheets need the navigation context, and nothing may outlast a lock. */}
      <OverlayProvider>
        <RootStack />
        {isReady && isOnboarded && <NotificationRouter />}
      </OverlayProvider>
    </NavigationContainer>
  );
};

export const RootNavigator = (props: Props) => (
  <ProfileProvider>
    <Navigation {...props} />
  </ProfileProvider>
);
