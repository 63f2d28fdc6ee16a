import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { loadDoseOverview } from '../../services/doses/loadDoseOverview';
import type { Rhythm } from '../../types/sourceForm';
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
import {
  getCardPattern,
  listDueDates,
  listHistory,
  openPreset,
  renderMedication,
  renderRoutineTab,
  renderSourceDetail,
} from './support';

const now = '2027-01-12T07:00';

const renderPill = (rhythm: Rhythm, startDate: string) =>
  renderSourceDetail('Pill', { presetId: 'pill', phases: [{ rhythm, startDate }] });

const renderRing = (startDate: string) =>
  renderSourceDetail('Ring', { presetId: 'ring', phases: [{ rhythm: 'break', startDate }] });

describe('setup', () => {
  test('no pill regimen is preselected', async () => {
    await renderRoutineTab({ now });
    await openPreset('Birth control', 'Pill');

    await press('Next');

    expect(screen.getByText('Choose one of these.')).toBeOnTheScreen();
  });

  test('"today is day 20" puts the break two days ahead', async () => {
    const services = await renderRoutineTab({ now });

    await openPreset('Birth control', 'Pill');
    await press('With a break', 'Next');
    await typeText('Or: today is day', '20');
    await press('Next', 'Save');

    expect(await listDueDates(services, '2027-01-01', '2027-01-21')).toEqual([
      '2027-01-12 dose',
      '2027-01-13 dose',
      '2027-01-21 dose',
    ]);
  });

  test('a day number beyond the pack is rejected instead of wrapped', async () => {
    await renderRoutineTab({ now });
    await openPreset('Birth control', 'Pill');
    await press('With a break', 'Next');

    await typeText('Or: today is day', '30');
    await press('Next');

    expect(screen.getByText(/from 1 to 28/)).toBeOnTheScreen();
    expect(queryControls('Save')).toHaveLength(0);
  });

  test('a ring entered 24 days in asks about its removal and shows it as overdue', async () => {
    await renderRoutineTab({ now });
    await openPreset('Birth control', 'Ring');
    await press('With a break', 'Next');
    await typeText('Or: today is day', '24');
    await press('Next');
    expect(screen.getByText('Choose an answer.')).toBeOnTheScreen();

    await press('Not recorded yet', 'Next', 'Save', getCardPattern('Ring'));

    expect(screen.getByText('Was due 2 days ago')).toBeOnTheScreen();
  });

  test('an IUD offers a calendar entry that names nothing medical', async () => {
    const services = await renderRoutineTab({ now });
    await openPreset('Birth control', 'IUD');
    await pickDateTime('Put in on \\(optional\\)', '2026-03-10');

    await press('5 years', 'Next', 'Add to calendar', 'Save');

    const [{ name, bytes }] = services.fileStore.sharedFiles;
    expect(name).toBe('reminder.ics');
    expect(strFromU8(bytes)).toContain(
      'DTSTART;VALUE=DATE:20310109\r\nDTEND;VALUE=DATE:20310110\r\nSUMMARY:Open Rondel',
    );
    expect(getControl('IUD, Replace by 10 Mar 2031')).toBeOnTheScreen();
  });

  test('the lookup, a label of your own and a supply count are saved', async () => {
    const services = await renderRoutineTab({ now });
    await openPreset('Medication or supplement', 'Medication');
    await typeText('Name', 'LÉVOTH');
    await press('Levothyroxine', 'Next', 'Every day', 'Next', 'Next', 'Count my supply');
    await typeText('Your own wording (optional)', 'Water the plants');
    await typeText('Units left', '2,5');
    await typeText('Units per dose', '0,5');

    await press('Save');

    expect(getControl(getCardPattern('Levothyroxine'))).toBeOnTheScreen();
    expect(screen.getByText('5 left')).toBeOnTheScreen();
    expect(services.reminderScheduler.getPending().find(({ kind }) => kind === 'dose').body).toBe(
      'Water the plants',
    );
  });

  test('closing a form with input asks first', async () => {
    await renderRoutineTab({ now });
    await openPreset('Something else');
    await typeText('Name', 'Eye drops');

    await press('Close', 'Keep editing');

    expect(screen.getByDisplayValue('Eye drops')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a change from today keeps the earlier doses', async () => {
    const services = await renderMedication('2 mg', '2027-01-15T07:00');
    await press(getCardPattern('Dose and schedule'));

    await typeText('Dose (optional)', '4 mg');
    await press('Next');
    await pickDateTime('Time', '21:00');
    await press('Save');

    expect((await listHistory(services)).map(({ dose }) => dose)).toEqual(['2 mg', '2 mg', '2 mg']);
    expect(screen.getByText('4 mg · Every day at 21:00')).toBeOnTheScreen();
    expect(listReminderTimes(services)[0]).toBe('2027-01-15T21:00');
  });

  test('a correction also fixes the recorded doses', async () => {
    const services = await renderMedication('20 mg', '2027-01-15T07:00');
    await press(getCardPattern('Dose and schedule'));

    await typeText('Dose (optional)', '2 mg');
    await press('Next', 'Correct a mistake', 'Save');

    expect((await listHistory(services)).map(({ dose }) => dose)).toEqual(['2 mg', '2 mg', '2 mg']);
  });

  test('correcting the last injection moves the next one', async () => {
    const services = await renderRoutineTab({ now });
    await openPreset('Birth control', 'Injection');
    await press('Next', 'The last one');
    await pickDateTime('Last done on', '2027-01-11');
    await press(
      'Next',
      'Save',
      getCardPattern('Injection'),
      getCardPattern('Schedule'),
      'Next',
      'Correct a mistake',
    );

    await pickDateTime('Last done on', '2027-01-04');
    await press('Save');

    expect(await listDueDates(services, '2027-01-01', '2027-04-30')).toEqual([
      '2027-01-04 dose',
      '2027-03-29 dose',
    ]);
  });

  test('correcting the start of a ring moves its record and its removal', async () => {
    const services = await renderRing('2027-01-08');
    await press(getCardPattern('Schedule'), 'Next', 'Correct a mistake');

    await pickDateTime('Day the ring goes in', '2027-01-10');
    await press('Save');

    const { upNext, anchorQuestions, summaries } = await loadDoseOverview(services);
    expect([summaries[0].lastChangeDate, summaries[0].nextChange.dueDate]).toEqual([
      '2027-01-10',
      '2027-01-31',
    ]);
    expect([...upNext, ...anchorQuestions]).toEqual([]);
  });

  test('after travel, the form says which time zone its times are in', async () => {
    const services = await renderMedication('');
    await runInApp(() => services.clock.setTimeZone('America/New_York'));

    await press(getCardPattern('Dose and schedule'), 'Next');

    expect(screen.getByText(/^Times are in Berlin time/)).toBeOnTheScreen();
  });

  test('a phase can be entered for the past', async () => {
    await renderMedication('4 mg');
    await press('Plan phases', 'Add a phase');

    await typeText('Dose (optional)', '2 mg');
    await pickDateTime('First day', '2026-11-01');
    await press('Save');

    expect(screen.getByText('1 Nov 2026 to 11 Jan')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  test('a flexible break has no reminder until its restart date', async () => {
    const services = await renderPill('continuous', '2026-12-19');
    await press(getCardPattern('Take a break'));

    await pickDateTime('Start again on', '2027-01-16');
    await press('Save the break');

    expect(screen.getByText('On a break until 16 Jan')).toBeOnTheScreen();
    expect(listReminderTimes(services)[0]).toBe('2027-01-16T08:00');
  });

  test('resuming a paused pill starts a new pack', async () => {
    const services = await renderPill('break', '2027-01-03');
    await press('Pause', 'Pause reminders');
    expect(listReminderTimes(services)).toEqual([]);
    await setAppTime(services, '2027-01-20T07:00');

    await press('Resume', 'Save');

    expect(screen.getByText('Day 1 of 28')).toBeOnTheScreen();
    expect(listReminderTimes(services)[0]).toBe('2027-01-20T08:00');
  });

  test('a time change keeps a new pack that is planned for later', async () => {
    const services = await renderPill('break', '2026-12-23');
    await press(getCardPattern('Start a new pack'));
    await pickDateTime('New day 1', '2027-01-17');
    await press('Save', getCardPattern('Schedule'), 'Next');

    await pickDateTime('Time', '21:00');
    await press('Save');

    expect(listReminderTimes(services).slice(0, 2)).toEqual(['2027-01-12T21:00', '2027-01-17T21:00']);
  });

  test('stopping a ring asks for its removal and reminds only of that', async () => {
    const services = await renderRing('2027-01-08');
    await press('Stop');

    await pickDateTime('Ring out on', '2027-01-15');
    await press('Stop reminders');

    expect(await listDueDates(services, '2027-01-01', '2027-04-01')).toEqual([
      '2027-01-08 apply',
      '2027-01-15 remove',
    ]);
  });

  const addPatchBesidePill = async () => {
    const services = await renderPill('continuous', '2027-01-12');
    await press('Back');
    await openPreset('Birth control', 'Patch');
    await press('With a break', 'Next', 'Next', 'Save');
    return services;
  };

  test('adding another contraceptive offers to stop the earlier one on a chosen day', async () => {
    const services = await addPatchBesidePill();

    await press('Choose when it ends');
    await pickDateTime('Stop from', '2027-01-14');
    await press('Stop reminders');

    expect(await listDueDates(services, '2027-01-13', '2027-01-20')).toEqual([
      '2027-01-13 dose',
      '2027-01-19 replace',
    ]);
    expect(screen.getByText('A stop is planned')).toBeOnTheScreen();
  });

  test('the ring announces a planned stop instead of the next pack', async () => {
    await renderPill('break', '2026-12-20');
    await press('Stop');
    await pickDateTime('Stop from', '2027-01-17');

    await press('Stop reminders', 'Back', 'Today');

    expect(screen.getByLabelText(/Break day 3, Ends Sunday/)).toBeOnTheScreen();
  });

  test('keeping both contraceptives stops neither', async () => {
    const services = await addPatchBesidePill();

    await press('Keep both for now');

    expect(await listDueDates(services, '2027-01-19', '2027-01-19')).toHaveLength(2);
  });

  test('deleting asks first and then removes the source with its reminders', async () => {
    const services = await renderPill('extended', '2027-01-12');

    await press('Delete', 'Delete with history');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
    expect(listReminderTimes(services)).toEqual([]);
  });
});

test('the history is paged from the newest record', async () => {
  await renderMedication('', '2027-02-13T07:00');

  await press('See all', 'Older');

  expect(
    queryControls(/Done at/).map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
  ).toEqual(['Wed 13 Jan, Done at 08:00', 'Tue 12 Jan, Done at 08:00']);
});
