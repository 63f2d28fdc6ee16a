import { screen } from '@testing-library/react-native';
import * as samples from '../../dev/fixtures/sampleSources';
import { listReminderTimes } from '../support/listReminderTimes';
import {
  getControl,
  pickDateTime,
  press,
  queryControls,
  runInApp,
  setAppTime,
  typeText,
} from '../support/renderApp';
import { renderToday } from '../support/renderToday';

const LATE_HINT = 'Late or missed? Check your leaflet or ask a pharmacist or clinician today.';

const renderPill = (time = '21:00') => renderToday([samples.createPill('2026-12-27', { time })]);

describe('Up next', () => {
  test('a pill shows its time and its position in the pack', async () => {
    await renderPill();

    expect(getControl('Pill, 21:00 · 17 of 21')).toBeOnTheScreen();
  });

  test('Done plays one haptic', async () => {
    const { device } = await renderPill();

    await press('Done, Pill');

    expect(device.getHapticCount()).toBe(1);
  });

  test('a completed card keeps its position', async () => {
    await renderToday([
      samples.createPill('2027-01-10', { time: '10:00' }),
      samples.createDailyMedication('Iron', '2027-01-12', '11:00'),
    ]);

    await press('Done, Pill');

    expect(screen.getAllByText(/^(Pill|Iron)$/).map(({ props }) => props.children)).toEqual(['Pill', 'Iron']);
  });

  test("last night's dose can be completed after midnight, and today's stays due", async () => {
    const services = await renderPill('23:30');
    await setAppTime(services, '2027-01-13T00:20');

    await press('Done, Pill');

    expect(getControl('Pill, Done 13 Jan, 00:20')).toBeOnTheScreen();
    expect(getControl('Pill, 23:30 · 18 of 21')).toBeOnTheScreen();
  });

  test('a dose whose time has long passed points to the leaflet', async () => {
    await renderPill('06:00');

    expect(screen.getByText(LATE_HINT)).toBeOnTheScreen();
  });

  test('the first dose of a method added after its time is not called late', async () => {
    await renderToday([samples.createPill('2027-01-12', { time: '06:00' })]);

    expect(getControl('Done, Pill')).toBeOnTheScreen();
    expect(screen.queryByText(LATE_HINT)).toBeNull();
  });

  test('an expired dose opens its day in the calendar', async () => {
    const services = await renderPill();
    await setAppTime(services, '2027-01-13T09:00');

    await press('Yesterday: not recorded, Pill');

    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
    expect(getControl('Calendar')).toBeSelected();
  });

  test('a new phase is announced the day before', async () => {
    await renderToday([samples.createScarCare('2026-12-30')]);

    expect(screen.getByText('Scar care: a new phase starts tomorrow')).toBeOnTheScreen();
  });

  test('someone who takes nothing sees Quick log instead of the large invitation', async () => {
    await renderToday([], { profile: { lifeStage: 'menopause' } });

    expect(screen.queryByText('What should we remind you of?')).toBeNull();
    expect(getControl(/^Add a method/)).toBeOnTheScreen();
  });

  test('a low supply is shown', async () => {
    const supply = { remainingUnits: 6, unitsPerDose: 1, refillAtDoseCount: 5 };
    await renderToday([{ ...samples.createPill('2027-01-10'), supply }]);

    await press('Done, Pill');

    expect(getControl('Pill is running low, 5 doses left')).toBeOnTheScreen();
  });
});

describe('dose sheet', () => {
  test.each([
    ['Skip', 'Pill, 21:00 · Skipped'],
    ['Missed', 'Pill, 21:00 · Missed'],
    ['Mark as not done', 'Done, Pill'],
  ])('"%s" replaces a completed dose', async (action, expectedControl) => {
    await renderPill();

    await press('Done, Pill', /^Pill, Done/, action);

    expect(getControl(expectedControl)).toBeOnTheScreen();
  });

  test('Undo after "Mark as not done" restores the recorded time', async () => {
    const services = await renderPill();
    await press('Done, Pill');
    await setAppTime(services, '2027-01-12T15:00');

    await press(/^Pill, Done/, 'Mark as not done', 'Undo');

    expect(getControl('Pill, Done at 09:41')).toBeOnTheScreen();
  });

  test('the time can be corrected', async () => {
    await renderPill();
    await press('Done, Pill', /^Pill, Done/);

    await pickDateTime('Done at', '07:15');
    await press('Save');

    expect(getControl('Pill, Done at 07:15')).toBeOnTheScreen();
  });

  test('a future time is refused at the field', async () => {
    await renderPill();
    await press(/^Pill, 21:00/);

    await pickDateTime('Done at', '22:00');
    await press('Mark as done');

    expect(screen.getByText('That time is still to come. Choose an earlier one.')).toBeOnTheScreen();
  });

  test('a session keeps its duration and note', async () => {
    await renderToday([samples.createScarCare('2026-12-01')]);
    await press(/^Scar care, 20:00/);

    await typeText('Minutes (optional)', ' 25 ');
    await typeText('Note (optional)', 'Less tight');
    await press('Mark as done', 'Scar care, 25 min · done at 09:41');

    expect(screen.getByDisplayValue('Less tight')).toBeOnTheScreen();
  });

  test('an invalid duration gets a message and loses nothing', async () => {
    await renderToday([samples.createScarCare('2026-12-01')]);
    await press(/^Scar care, 20:00/);

    await typeText('Note (optional)', 'Less tight');
    await typeText('Minutes (optional)', '2,5');
    await press('Mark as done');

    expect(screen.getByText(/^Enter whole minutes/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Less tight')).toBeOnTheScreen();
  });

  test('a future dose offers no way to record it', async () => {
    const services = await renderPill();

    await runInApp(() => services.reminderScheduler.tap(services.reminderScheduler.getPending()[1].id));

    expect(screen.getByText('You can mark this as done on its day.')).toBeOnTheScreen();
    expect(queryControls(/^(Mark as done|Skip|Missed)$/)).toEqual([]);
  });
});

describe('changes', () => {
  const renderLatePatchChange = async () => {
    const services = await renderToday([samples.createPatch('2027-01-05')]);
    await setAppTime(services, '2027-01-14T12:00');
    await press('Done, Patch');
  };

  test.each([
    ['Keep my change day', 'Patch, Last: Today, Next due: 19 Jan'],
    ['Start again from today', 'Patch, Last: Today, Next due: 21 Jan'],
  ])('after a late patch change, "%s" decides the next date', async (answer, expectedCard) => {
    await renderLatePatchChange();

    await press(answer);

    expect(getControl(expectedCard)).toBeOnTheScreen();
    expect(queryControls(answer)).toEqual([]);
  });

  const completeIudChange = async () => {
    const services = await renderToday([samples.createIud('2022-01-12', '2027-01-12')]);
    await press('Done, IUD');
    return services;
  };

  test('Done on an IUD asks for the next replacement date', async () => {
    await completeIudChange();

    await press('Add the next date', '5 years', 'Save');

    expect(getControl('IUD, Last: Today, Next due: 12 Jan 2032')).toBeOnTheScreen();
  });

  test('a replacement without a next date gets a message', async () => {
    await completeIudChange();

    await press('Add the next date', 'Save');

    expect(screen.getByText('Choose the date you were given.')).toBeOnTheScreen();
  });

  test('a removal ends the question and the reminders', async () => {
    const services = await completeIudChange();

    await press('It was removed', 'Save');

    expect(queryControls('Add the next date')).toEqual([]);
    expect(listReminderTimes(services)).toEqual([]);
  });
});

describe('prevention', () => {
  test('PEP shows the day of its course', async () => {
    await renderToday([samples.createPep('2027-01-04')]);

    expect(getControl('PEP, 09:00 · Day 9 of 28')).toBeOnTheScreen();
  });

  test('2-1-1 reminds after 24 and 48 hours, and "Add a day" after 72', async () => {
    const services = await renderToday([samples.createOnDemand('prep', '2027-01-12')]);

    await press('Start, PrEP', 'Add a day, PrEP');

    expect(listReminderTimes(services)).toEqual(['2027-01-13T09:41', '2027-01-14T09:41', '2027-01-15T09:41']);
  });

  test('Doxy-PEP shows the last dose and has no reminder', async () => {
    const services = await renderToday([samples.createOnDemand('doxypep', '2027-01-12')]);

    await press('Log dose, Doxy-PEP');

    expect(screen.getByText('Last: Today, 09:41')).toBeOnTheScreen();
    expect(listReminderTimes(services)).toEqual([]);
  });

  test('Doxy-PEP offers a one-off reminder', async () => {
    const services = await renderToday([samples.createOnDemand('doxypep', '2027-01-12')]);
    await press('Doxy-PEP, When needed', 'Remind me once');

    await pickDateTime('Time', '18:30');
    await press('Save');

    expect(listReminderTimes(services)).toEqual(['2027-01-12T18:30']);
  });
});
