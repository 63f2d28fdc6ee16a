import { screen } from '@testing-library/react-native';
import { loadProfile } from '../../services/profile';
import { DARK_COLORS } from '../../theme/colors';
import { getControl, press, queryControls, renderApp, restartApp, typeText } from '../support/renderApp';

const renderFreshInstall = () =>
  renderApp({
    profile: null,
    arrange: async (services) => services.reminderScheduler.setPermission('undetermined'),
  });

describe('onboarding', () => {
  test('stores the chosen words, life stage and cycle features', async () => {
    const services = await renderFreshInstall();

    await press('Get started', 'they/them', 'Your own word');
    await typeText('Your own word', ' Shark week ');
    await press('Next', 'None of these', 'Next', 'Skip', 'Not now');

    expect(await loadProfile(services)).toMatchObject({
      pronouns: 'they/them',
      bleedingTerm: 'Shark week',
      lifeStage: 'none',
      cycleFeatures: false,
      isOnboarded: true,
    });
  });

  test('requests the notification permission only after giving the reason', async () => {
    const { reminderScheduler } = await renderFreshInstall();

    await press('Get started', 'Skip', 'Skip', 'Skip');
    expect(screen.getByText(/needs your permission to remind you/)).toBeOnTheScreen();
    expect((await reminderScheduler.getStatus()).permission).toBe('undetermined');
    await press('Allow reminders');

    expect((await reminderScheduler.getStatus()).permission).toBe('granted');
  });

  test('keeps an answer when the user goes back', async () => {
    await renderFreshInstall();

    await press('Get started', 'he/him', 'Next', 'Back');

    expect(getControl('he/him')).toBeChecked();
  });

  test('is not shown again after a restart', async () => {
    const services = await renderFreshInstall();
    await press('Get started', 'Skip', 'Skip', 'Skip', 'Not now');

    await restartApp(services);

    expect(getControl('Today')).toBeSelected();
  });
});

describe('profile', () => {
  test('a new word for bleeding shows on Today at once', async () => {
    await renderApp();

    await press('Settings', /^Profile/, 'Menstruation', 'Save', 'Back');

    expect(queryControls(/Menstruation/)).not.toEqual([]);
  });

  test('leaving with unsaved changes asks first and keeps them', async () => {
    await renderApp();

    await press('Settings', /^Profile/, 'she/her', 'Back', 'Keep editing');

    expect(getControl('she/her')).toBeChecked();
  });

  test('a failed save shows a message and keeps the changes', async () => {
    const services = await renderApp();
    await press('Settings', /^Profile/, 'she/her');
    jest.spyOn(services.database, 'write').mockRejectedValue(new Error('database or disk is full'));

    await press('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(getControl('she/her')).toBeChecked();
  });
});

describe('appearance', () => {
  test('the dark theme survives a restart', async () => {
    const services = await renderApp();
    await press('Settings', /^Appearance/, 'Dark');

    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Today' })).toHaveStyle({ color: DARK_COLORS.text });
  });

  test('the largest text size doubles body text', async () => {
    await renderApp();

    await press('Settings', /^Appearance/, 'Largest');

    expect(screen.getByText('Theme')).toHaveStyle({ fontSize: 32 });
  });
});

test('About says that the app is not a medical device', async () => {
  await renderApp();

  await press('Settings', /^About/);

  expect(screen.getByText('Not a medical device or a contraceptive')).toBeOnTheScreen();
});

test('the error boundary recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp();
  Object.defineProperty(services.device, 'appVersion', {
    get: () => {
      throw new Error('Simulated failure');
    },
  });

  await press('Settings', /^About/, 'Try again');

  expect(getControl('Today')).toBeSelected();
  consoleError.mockRestore();
});
