import { screen } from '@testing-library/react-native';
import { setPin } from '../../services/lock/lockSettings';
import { addSource } from '../../services/sources/addSource';
import { handleWidgetPress } from '../../services/widgets/handleWidgetPress';
import { saveWidgetSettings } from '../../services/widgets/widgetSettings';
import { activatePremium } from '../support/activatePremium';
import { getControl, press, queryControls, renderApp, restartApp, runInApp } from '../support/renderApp';
import { loadDoneDates, VITAMIN } from './support/setUpWidgets';

const arrangePremiumUser = async (services) => {
  await addSource(services, VITAMIN);
  await activatePremium(services);
};

const openSettings = async (arrange = arrangePremiumUser) => {
  const services = await renderApp({ arrange });
  await press('Settings', /^Widgets and watch/);
  return services;
};

test('without Premium, the screen shows the upsell and says that watch reminders are free', async () => {
  await openSettings(async () => {});

  expect(queryControls('Widgets')).toEqual([]);
  expect(screen.getByText(/reach a paired watch .* without Premium/)).toBeOnTheScreen();
});

test('both styles are previewed with the items of today, and discreet is selected', async () => {
  await openSettings();

  expect(getControl('Discreet')).toBeChecked();
  expect(getControl('Discreet')).not.toHaveTextContent(/Vitamin D/);
  expect(getControl('Detailed')).toHaveTextContent(/Vitamin D/);
});

test('turning on the widgets publishes to them and not to the watch', async () => {
  const services = await openSettings();

  await press('Widgets');

  expect(getControl('Widgets')).toBeChecked();
  expect(services.widgetHost.getView()).toMatchObject({ dueItem: { title: 'Reminder' } });
  expect(services.watchLink.getTimeline().snapshots).toMatchObject([{ title: 'Turned off' }]);
});

test('choosing detailed puts the name on the watch', async () => {
  const services = await openSettings();

  await press('Apple Watch app', 'Detailed');

  expect(services.watchLink.getTimeline().snapshots[0].items).toMatchObject([{ title: 'Vitamin D' }]);
});

test('Done in a widget is stored while the app stays locked', async () => {
  const arrange = async (services) => {
    await arrangePremiumUser(services);
    await saveWidgetSettings(services, { areWidgetsEnabled: true, isWatchEnabled: false, style: 'discreet' });
    await setPin(services, '246810');
  };
  const services = await restartApp(await renderApp({ arrange }));
  const { datasetId, dueItem } = services.widgetHost.getView();
  const tap = { type: 'done', datasetId, occurrenceId: dueItem.occurrenceId };

  await runInApp(() => void handleWidgetPress(services, tap, services.clock.getNow()));

  expect(await loadDoneDates(services)).toEqual(['2027-01-12']);
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText(/Vitamin D/)).toBeNull();
});
