import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { updateProfile } from '../../services/profile';
import type { Profile } from '../../types/profile';
import type { LocalDateTime } from '../../types/time';
import { FakeDateTimePicker } from '../fakes/core/FakeDateTimePicker';
import { createTestServices, restartServices, type TestServices } from './createTestServices';

type RenderOptions = NonNullable<Parameters<typeof createTestServices>[0]> & {
  /** Merged over an onboarded default profile. `null` leaves a fresh installation untouched. */
  profile?: Partial<Profile> | null;
  /** Runs before the app starts. */
  arrange?: (services: TestServices) => Promise<unknown>;
};

const CONTROL_ROLE = /^(button|tab|radio|checkbox|switch|link)$/;
/** A write, the reload that follows it, and a screen or sheet that then loads each take one round. */
const FLUSH_ROUND_COUNT = 4;

/** Lets pending promises, effects and immediate timers finish. */
export const flushUpdates = async () => {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) await act(() => jest.advanceTimersByTimeAsync(0));
};

/** Runs a service operation or a fake's control while the app is mounted. */
export const runInApp = async (operation: () => unknown) => {
  await act(async () => void (await operation()));
  await flushUpdates();
};

export const mountApp = async (services: TestServices) => {
  render(<App services={{ ...services, DateTimePicker: FakeDateTimePicker }} />);
  await flushUpdates();
  return services;
};

/** Starts the real App on a new simulated phone. Timers are fake. */
export const renderApp = async ({ profile = {}, arrange, ...options }: RenderOptions = {}) => {
  const services = createTestServices(options);
  if (profile) await updateProfile(services, { isOnboarded: true, ...profile });
  await arrange?.(services);
  return mountApp(services);
};

/** Ends the process and starts the app again on the same phone. Use the returned services afterwards. */
export const restartApp = async (services: TestServices) => {
  screen.unmount();
  return mountApp(await restartServices(services));
};

/** Moves the clock and returns the app to the foreground. */
export const setAppTime = (services: TestServices, dateTime: LocalDateTime) =>
  runInApp(() => {
    services.clock.setLocalTime(dateTime);
    services.lifecycle.setState('active');
  });

export const advanceTimers = async (milliseconds: number) => {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
};

/** The visible controls whose accessible name matches. A string must match the whole name. */
export const queryControls = (name: string | RegExp) =>
  screen.queryAllByLabelText(name).filter((element) => CONTROL_ROLE.test(element.props.role ?? ''));

export const getControl = (name: string | RegExp) => {
  const [control] = queryControls(name);
  if (control) return control;
  const visibleNames = queryControls(/./).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  throw new Error(`No control with name=${name}. Visible controls:\n${visibleNames.join('\n')}`);
};

/** Presses the first control of each name, in order. */
export const press = async (...names: (string | RegExp)[]) => {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await flushUpdates();
  }
};

export const typeText = async (label: string | RegExp, text: string) => {
  const input = screen.getAllByLabelText(label).find((element) => element.props.onChangeText);
  fireEvent.changeText(input, text);
  await flushUpdates();
};

/** Opens the DateTimeField with `label` and picks `value`. */
export const pickDateTime = async (label: string, value: string) => {
  await press(new RegExp(`^${label}, `));
  await typeText('Picker value', value);
};
