import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLockState } from '../hooks/useLockState';
import { useServices } from '../hooks/useServices';
import type { ReminderPayload } from '../types/reminder';
import type { RootRoutes } from './routes';

const openReminderTarget = (
  navigation: Pick<NavigationProp<RootRoutes>, 'navigate'>,
  { route, id }: ReminderPayload,
): void => {
  if (route === 'item' && id) navigation.navigate('SourceDetail', { sourceId: id });
  else if (route === 'event' && id) navigation.navigate('Appointment', { appointmentId: id });
  else if (route === 'dates') navigation.navigate('Checkups');
  else if (route === 'journal') navigation.navigate('Tabs', { screen: 'Journal' }, { pop: true });
  else
    navigation.navigate(
      'Tabs',
      { screen: 'Today', params: { occurrenceId: id ?? undefined } },
      { pop: true },
    );
};

/**
 * Runs inside the ready navigation container, so only while the app is unlocked and onboarded.
 * The scheduler holds a tap made before that, and reports it on subscription.
 */
export const useNotificationRouting = (): void => {
  const { reminderScheduler } = useServices();
  const navigation = useNavigation();
  // While the screen is covered, the lock may still unmount the navigator, which would lose the route.
  const isCovered = useLockState((state) => state.isCovered);

  useEffect(() => {
    if (isCovered) return;
    return reminderScheduler.subscribeToTaps((payload) => openReminderTarget(navigation, payload));
  }, [reminderScheduler, navigation, isCovered]);
};
