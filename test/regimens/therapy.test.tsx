import { screen } from '@testing-library/react-native';
import { loadSourceSummaries } from '../../services/sources/loadSources';
import { listDates } from '../../utils/localDate';
import { listReminderTimes } from '../support/listReminderTimes';
import { mountApp, pickDateTime, press, setAppTime, typeText } from '../support/renderApp';
import {
  getCardPattern,
  completeRemindersUntil,
  listDailyTimes,
  listHistory,
  listNotificationTexts,
  openPreset,
  renderMedication,
  renderRoutineTab,
} from './support';

// 2027-01-12 is a Tuesday.
const MORNING = '2027-01-12T07:00';
const LAST_DAY = 'Last day \\(optional\\)';
const NEUTRAL_TEXT = 'Rondel: Time for your reminder';

const listDateRange = (startDate: string, endDate: string) => listDates({ startDate, endDate });

test('weekly testosterone keeps its weekday and rotates through the enabled sites', async () => {
  const services = await renderRoutineTab({ now: MORNING });
  await openPreset('Testosterone', 'Injection');
  await typeText('Dose (optional)', '50 mg');
  await press('Next', 'At an interval', 'Keep my dates', 'Next', 'Next', 'Right belly', 'Save', 'Today');

  for (const date of ['2027-01-12', '2027-01-20', '2027-01-26', '2027-02-02']) {
    await setAppTime(services, `${date}T08:30`);
    await press('Done, Testosterone', /^Use /);
  }

  expect(
    (await listHistory(services)).map(({ dueDate, dose, event }) => [dueDate, dose, event.site]),
  ).toEqual([
    ['2027-01-12', '50 mg', 'leftThigh'],
    ['2027-01-19', '50 mg', 'rightThigh'],
    ['2027-01-26', '50 mg', 'leftBelly'],
    ['2027-02-02', '50 mg', 'leftThigh'],
  ]);
  expect(listReminderTimes(services)[0]).toBe('2027-02-09T08:00');
});

test('estradiol every 5 days and a daily blocker each keep their own dates', async () => {
  const services = await renderRoutineTab({ now: MORNING });
  await openPreset('Hormone therapy', 'Injection');
  await press('Estradiol valerate', 'Next', 'At an interval');
  await typeText('Days apart', '5');
  await press('Count from the real date', 'Next', 'Next', 'Save');
  await openPreset('Hormone therapy', 'Blocker tablets');
  await press('Spironolactone', 'Next', 'Every day', 'Next');
  await pickDateTime('Time', '21:00');
  await press('Next', 'Save');

  const times = await completeRemindersUntil(services, '2027-01-28T00:00');

  const injectionDates = ['2027-01-12', '2027-01-17', '2027-01-22', '2027-01-27'];
  const blockerDates = listDateRange('2027-01-12', '2027-01-27');
  expect(times).toEqual(
    [...listDailyTimes(injectionDates, ['08:00']), ...listDailyTimes(blockerDates, ['21:00'])].sort(),
  );
  expect((await listHistory(services, 0)).map(({ date }) => date)).toEqual(injectionDates);
  expect((await listHistory(services, 1)).map(({ date }) => date)).toEqual(blockerDates);
  expect(listNotificationTexts(services)).toEqual([NEUTRAL_TEXT]);
});

test('a twice-weekly therapy patch is changed every week, with no patch-free week', async () => {
  const services = await renderRoutineTab({ now: MORNING });
  await openPreset('Hormone therapy', 'Patch');
  await press('Estradiol', 'Next', 'On set weekdays', 'Monday', 'Thursday');
  expect(screen.queryByText(/break/i)).toBeNull();
  await press('Next', 'Next', 'Save');

  const times = await completeRemindersUntil(services, '2027-02-12T00:00');

  const dates = ['01-14', '01-18', '01-21', '01-25', '01-28', '02-01', '02-04', '02-08', '02-11'].map(
    (day) => `2027-${day}`,
  );
  expect(times).toEqual(listDailyTimes(dates, ['08:00']));
  expect((await listHistory(services)).map(({ date, action }) => [date, action])).toEqual(
    dates.map((date) => [date, 'replace']),
  );
});

test('gel is due every day and progesterone only on days 15 to 26', async () => {
  const services = await renderRoutineTab({ now: MORNING });
  await openPreset('Hormone therapy', 'Gel');
  await press('Estradiol', 'Next', 'Every day', 'Next', 'Next', 'Save');
  await openPreset('Hormone therapy', 'Progesterone');
  await press('Progesterone', 'Next', 'On some days of a cycle', 'Next');
  await typeText('Or: today is day', '13');
  await press('Next', 'Save');

  const times = await completeRemindersUntil(services, '2027-02-13T00:00');

  const gelDates = listDateRange('2027-01-12', '2027-02-12');
  const progesteroneDates = [...listDateRange('2027-01-14', '2027-01-25'), '2027-02-11', '2027-02-12'];
  expect(times).toEqual(
    [...listDailyTimes(gelDates, ['08:00']), ...listDailyTimes(progesteroneDates, ['21:00'])].sort(),
  );
  expect((await listHistory(services, 1)).map(({ date }) => date)).toEqual(progesteroneDates);
});

test('a three-phase taper goes from three sessions a day to one and then ends', async () => {
  const services = await renderRoutineTab({ now: MORNING });
  await openPreset('Post-op care');
  await press('Dilation');
  await pickDateTime('Surgery date \\(optional\\)', '2026-12-08');
  await press('Next', 'Every day', 'Add a time', 'Add a time');
  await pickDateTime(LAST_DAY, '2027-01-14');
  await press('Add a phase', 'Clear Time 2');
  await pickDateTime(LAST_DAY, '2027-01-17');
  await press('Add a phase', 'Clear Time 2');
  await pickDateTime(LAST_DAY, '2027-01-20');
  await press('Next', 'Save', 'Dilation, 3 times a day · phase 1 of 3');
  expect(screen.getByText('Week 6')).toBeOnTheScreen();

  const times = await completeRemindersUntil(services, '2027-03-01T00:00');

  expect(times).toEqual([
    ...listDailyTimes(listDateRange('2027-01-12', '2027-01-14'), ['08:00', '14:00', '20:00']),
    ...listDailyTimes(listDateRange('2027-01-15', '2027-01-17'), ['08:00', '20:00']),
    ...listDailyTimes(listDateRange('2027-01-18', '2027-01-20'), ['08:00']),
  ]);
  expect((await listHistory(services)).map(({ action }) => action)).toEqual(times.map(() => 'session'));
});

test('twice-daily PEP begun in the evening has 56 doses and ends on the 29th morning', async () => {
  const services = await renderRoutineTab({ now: '2027-01-12T19:30' });
  await openPreset('Prevention', 'PEP');
  expect(screen.getByText('PEP is urgent')).toBeOnTheScreen();
  await press('Twice a day', 'Next');
  await pickDateTime('First dose at', '20:00');
  await press('Next', 'Save');

  const times = await completeRemindersUntil(services, '2027-02-09T09:00');
  await mountApp(services);
  await press('Routine', getCardPattern('PEP'));

  expect([times.length, times[0], times.at(-1)]).toEqual([56, '2027-01-12T20:00', '2027-02-09T08:00']);
  expect(listReminderTimes(services)).toEqual([]);
  expect(screen.getByText('Day 28 of 28')).toBeOnTheScreen();
  expect(screen.getByText('56 recorded as done')).toBeOnTheScreen();
});

test('2-1-1 with an added day keeps 24 elapsed hours across a clock change', async () => {
  const services = await renderRoutineTab({ now: '2027-03-26T22:00' });
  await openPreset('Prevention', 'PrEP tablets');
  await press('2-1-1', 'Next', 'Save');
  expect(listReminderTimes(services)).toEqual([]);
  await press('Start, PrEP', getCardPattern('PrEP'), 'Add a day, PrEP');

  const times = await completeRemindersUntil(services, '2027-04-30T00:00');

  expect(times).toEqual(['2027-03-27T22:00', '2027-03-28T23:00', '2027-03-29T23:00']);
  expect(await listHistory(services)).toHaveLength(4);
});

test('Doxy-PEP shows its last dose and has only the one reminder that the user sets', async () => {
  const services = await renderRoutineTab({ now: MORNING });
  await openPreset('Prevention', 'Doxy-PEP');
  await press('Next', 'Save', 'Log dose, Doxy-PEP', getCardPattern('Doxy-PEP'));
  expect(screen.getByText('Last: Today, 07:00')).toBeOnTheScreen();
  expect(listReminderTimes(services)).toEqual([]);
  await press(/^Doxy-PEP, Last/, 'Remind me once');
  await pickDateTime('Date', '2027-01-15');
  await pickDateTime('Time', '10:00');
  await press('Save');

  const times = await completeRemindersUntil(services, '2027-04-30T00:00');

  expect(times).toEqual(['2027-01-15T10:00']);
  expect((await listHistory(services)).map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-15']);
});

describe('invalid schedules', () => {
  test('a zero interval gets a message at the field and keeps what was typed', async () => {
    await renderRoutineTab({ now: MORNING });
    await openPreset('Something else');
    await typeText('Name', 'Eye drops');
    await press('Next', 'At an interval');

    await typeText('Days apart', '0');
    await press('Next');

    expect(screen.getByText(/from 1 to 999/)).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByDisplayValue('Eye drops')).toBeOnTheScreen();
  });

  test('an end before the start gets a message until the start is corrected', async () => {
    await renderRoutineTab({ now: MORNING });
    await openPreset('Testosterone', 'Gel');
    await press('Next', 'Every day', 'Next');

    await pickDateTime(LAST_DAY, '2027-01-10');
    await press('Next');

    expect(screen.getByText('The last day can’t be before the first.')).toBeOnTheScreen();
    await pickDateTime('First day', '2027-01-01');
    expect(screen.queryByText('The last day can’t be before the first.')).toBeNull();
  });

  test('overlapping phases get a message at the later start and are not saved', async () => {
    const services = await renderMedication('2 mg');
    await press('Plan phases', 'Edit phase 1');
    await pickDateTime(LAST_DAY, '2027-01-20');
    await press('Add a phase');
    await typeText('Dose (optional)', '4 mg');

    await pickDateTime('First day', '2027-01-18');
    await press('Save');

    expect(screen.getByText('Another phase is still running on this day.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('4 mg')).toBeOnTheScreen();
    expect((await loadSourceSummaries(services))[0].source.phases).toHaveLength(1);
  });
});
