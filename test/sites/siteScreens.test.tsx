import { screen } from '@testing-library/react-native';
import * as samples from '../../dev/fixtures/sampleSources';
import { getControl, press, queryControls, runInApp, setAppTime } from '../support/renderApp';
import { renderToday } from '../support/renderToday';

describe('sites', () => {
  const FRONT_VIEW = 'Front (as in a mirror)';
  const renderDueInjection = () => renderToday([samples.createInjection('2027-01-12', 7)]);

  test('the suggested site is one more tap after Done', async () => {
    await renderDueInjection();

    await press('Done, Testosterone', 'Use Left thigh');

    expect(getControl('Testosterone, Left thigh · done at 09:41')).toBeOnTheScreen();
    expect(getControl('Next: Right thigh')).toBeOnTheScreen();
  });

  test('after Done in a notification, Today still offers "Add site" the next day', async () => {
    const services = await renderDueInjection();
    await setAppTime(services, '2027-01-12T19:01');
    await runInApp(() =>
      services.reminderScheduler.pressAction(services.reminderScheduler.getDelivered()[0].id, 'done'),
    );
    await setAppTime(services, '2027-01-13T09:00');

    await press('Other site, Testosterone', 'Right belly', 'Save', 'Next: Left thigh', FRONT_VIEW);

    expect(getControl('Right belly, 1 day ago')).toBeOnTheScreen();
  });

  test('Use on the body map completes the due dose at the selected site', async () => {
    await renderDueInjection();

    await press('Next: Left thigh', FRONT_VIEW, 'Left belly, Never used', 'Use Left belly');

    expect(getControl('Left belly, Testosterone · Today, 09:41')).toBeOnTheScreen();
  });

  test('Use before the due date asks for the date and time first', async () => {
    await renderToday([{ ...samples.createInjection('2027-01-07', 7), lastDoneDate: '2027-01-07' }]);

    await press(/^Use Left thigh/, 'Next: Right thigh', 'Use Right thigh');
    expect(screen.getByText('This counts as the one due on 14 Jan.')).toBeOnTheScreen();
    await press('Save', 'Back');

    expect(getControl('Testosterone, Last: Today, Next due: 19 Jan')).toBeOnTheScreen();
  });

  test('the list shows the enabled sites of both sides', async () => {
    await renderDueInjection();

    await press('Next: Left thigh', 'Edit sites', 'Left thigh', 'Left glute', 'Save', 'List');

    expect(getControl('Right thigh')).toBeChecked();
    expect(getControl('Left glute')).toBeOnTheScreen();
    expect(queryControls('Left thigh')).toEqual([]);
  });
});
