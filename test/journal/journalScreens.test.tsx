import { fireEvent, screen } from '@testing-library/react-native';
import { loadDay } from '../../services/calendar/loadDay';
import { addJournalEntry } from '../../services/journal/journalEntries';
import { addPill, logCycles } from '../cycle/cycleFixtures';
import { setFreePageCount } from '../durability/setFreePageCount';
import {
  advanceTimers,
  flushUpdates,
  getControl,
  pickDateTime,
  press,
  queryControls,
  renderApp,
  setAppTime,
  typeText,
} from '../support/renderApp';

const loadToday = (services) => loadDay(services, '2027-01-12');

describe('quick log', () => {
  test('mood, pain and body signs are saved as one entry', async () => {
    const services = await renderApp();

    await press('Mood', 'Good', 'Headache');
    fireEvent(screen.getByLabelText('Pain', { exact: true }), 'valueChange', 3);
    await flushUpdates();
    await press('Save');

    expect((await loadToday(services)).entries).toMatchObject([
      { time: '09:41', mood: 4, pain: 3, bodySigns: ['headache'], libido: null },
    ]);
  });

  test('"No pain" records 0 and leaves the mood unset', async () => {
    const services = await renderApp();

    await press('Pain', 'No pain', 'Save');

    expect((await loadToday(services)).entries).toMatchObject([{ pain: 0, mood: null }]);
  });

  test('Undo removes only the entry just logged', async () => {
    const services = await renderApp();

    await press('Libido', 'High', 'Sex', 'Had sex', 'Undo');

    expect((await loadToday(services)).entries).toMatchObject([{ libido: 3 }]);
  });

  test('the first bleeding takes two taps and gives an estimate that says it assumes 28 days', async () => {
    await renderApp();

    await press('Period', 'Medium');

    expect(screen.getByText('Period estimated 9 Feb, likely 4 Feb to 14 Feb')).toBeOnTheScreen();
    expect(screen.getByText(/^Assumes 28 days/)).toBeOnTheScreen();
  });
});

describe('estimate', () => {
  test('a passed estimate is never called late', async () => {
    await renderApp({ arrange: (services) => logCycles(services, [28, 28], '2026-12-10') });

    expect(screen.getByText('Estimated date was 7 Jan')).toBeOnTheScreen();
    expect(screen.queryByText(/\blate\b/i)).toBeNull();
  });

  test('the bleeding that ends a doubled cycle asks at once, and the question stays until answered', async () => {
    await renderApp({ arrange: (services) => logCycles(services, [28, 29], '2026-11-16') });

    await press('Period', 'Medium');
    expect(screen.getByText(/lasted 57 days/)).toBeOnTheScreen();

    await press('Close', 'Period not logged in a 57-day cycle?', 'Exclude it');
    expect(screen.queryByText(/not logged/)).toBeNull();
    expect(screen.getByText(/^Period estimated 10 Feb/)).toBeOnTheScreen();
  });

  test('the question leads from a saved range to the month of the missing days', async () => {
    await renderApp({ arrange: (services) => logCycles(services, [28, 29], '2026-11-16') });

    await press('Period', 'Log other days', '12 January', 'Save', 'Add the missing days');
    await press('14 December', 'Save');

    expect(screen.getByText(/^Period estimated 10 Feb/)).toBeOnTheScreen();
  });

  test('a start corrected in the history moves the estimate', async () => {
    await renderApp({ arrange: (services) => logCycles(services, [28, 28]) });

    await press(/^Period estimated/, /^Day 12, Since/);
    await pickDateTime('First day', '2027-01-03');

    expect(screen.getByText(/^Period estimated 1 Feb/)).toBeOnTheScreen();
  });

  test('three months of ranges are saved together and give an estimate from history', async () => {
    await renderApp();

    await press(/^Log Period/, '2 January', '5 January', 'Previous month', '3 December', '6 December');
    await press('Previous month', '3 November', '7 November', 'Save');

    expect(screen.getByText('Period estimated 1 Feb, likely 29 Jan to 4 Feb')).toBeOnTheScreen();
  });

  test('the fertility chart lists a positive test and says that it is not contraception', async () => {
    await renderApp({
      profile: { lifeStage: 'tryingToConceive' },
      arrange: async (services) => {
        await logCycles(services, [28, 28]);
        await addJournalEntry(services, { ovulationTest: 'pos' });
      },
    });

    await press('Fertile window estimated 8 Jan to 14 Jan');

    expect(getControl('Day 12 · 12 Jan, Ovulation test positive')).toBeOnTheScreen();
    expect(screen.getByText(/An estimate, not contraception/)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  const openEditor = async () => {
    const services = await renderApp();
    await press('Journal', 'New entry');
    return services;
  };

  test('an implausible temperature is asked for again, and what was typed stays', async () => {
    await openEditor();
    await typeText('Note', 'Slept badly');
    await typeText('Basal temperature', '97,8');

    await press('Save');
    expect(screen.getByText(/^Enter a temperature from 34 to 42 °C/)).toBeOnTheScreen();

    await press('°F', 'Save');
    expect(getControl(/^97.8 °F, 09:41\sSlept badly/)).toBeOnTheScreen();
  });

  test('a save on a full disk names the cause and keeps the form', async () => {
    const services = await openEditor();
    const note = 'Keep me. '.repeat(500).trim();
    await typeText('Note', note);
    await setFreePageCount(services, 0);

    await press('Save');

    expect(screen.getByText(/^This phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(note)).toBeOnTheScreen();
  });

  test('a failed save keeps the form', async () => {
    const services = await openEditor();
    await typeText('Note', 'Keep me');
    jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));

    await press('Save');

    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Keep me')).toBeOnTheScreen();
  });

  test('leaving asks before it discards input', async () => {
    await openEditor();
    await typeText('Note', 'Keep me');

    await press('Back', 'Keep editing');

    expect(screen.getByDisplayValue('Keep me')).toBeOnTheScreen();
  });

  test('a new tag is saved and filters the list', async () => {
    await renderApp({ arrange: (services) => addJournalEntry(services, { mood: 1 }) });
    await press('Journal', 'New entry', 'Great', 'New tag');
    await typeText('Name', 'Travel');

    await press('Add', 'Save', 'Travel');

    expect(queryControls(/^Mood /)).toEqual([getControl('Mood great, 09:41 · #Travel')]);
  });

  test('an edit changes one value and keeps the others', async () => {
    const services = await renderApp({
      arrange: (phone) => addJournalEntry(phone, { mood: 4, pain: 0, sex: false, tags: ['Travel'] }),
    });

    await press('Journal', /^Mood good/, 'Good', 'Save');

    expect((await loadToday(services)).entries).toMatchObject([
      { mood: null, pain: 0, sex: false, tags: ['Travel'] },
    ]);
  });

  test('a deleted entry returns with Undo', async () => {
    await renderApp({ arrange: (services) => addJournalEntry(services, { mood: 4 }) });

    await press('Journal', /^Mood good/, 'Delete entry');
    expect(screen.getByText('Your journal starts here')).toBeOnTheScreen();

    await press('Undo');
    expect(getControl(/^Mood good/)).toBeOnTheScreen();
  });
});

test('the daily reminder is neutral and opens the journal', async () => {
  const services = await renderApp();

  await press('Journal', 'Daily reminder', 'Remind me to write');

  expect(services.reminderScheduler.getPending()[0]).toMatchObject({
    fireAt: Date.parse('2027-01-12T20:00+01:00'),
    body: 'Time for your reminder',
    payload: { id: null, route: 'journal' },
  });
});

describe('Day detail', () => {
  const renderPill = () => renderApp({ arrange: (services) => addPill(services, '2027-01-12') });

  test('a future dose cannot be ticked', async () => {
    await renderPill();

    await press('Calendar', /^13 January/, /^Pill, /);

    expect(queryControls(/^Done, |^Mark as done/)).toHaveLength(0);
  });

  test('"Yesterday: not recorded" opens that day, where its dose can be ticked', async () => {
    const services = await renderPill();
    await setAppTime(services, '2027-01-13T09:00');

    await press(/^Yesterday: not recorded/, 'Done, Pill');

    expect(getControl('12 January, dose done')).toBeOnTheScreen();
    expect(getControl('13 January, today, dose planned')).toBeOnTheScreen();
  });

  test('after the toast, a done dose can still be skipped, missed or marked as not done', async () => {
    const services = await renderPill();
    await press('Calendar', 'Done, Pill');
    await advanceTimers(5000);

    await press(/^Pill, /);
    expect(queryControls(/^(Skip|Missed)$/)).toHaveLength(2);

    await press('Mark as not done');
    expect((await loadToday(services)).occurrences[0].status).toBe('due');
  });

  test('the time of a done dose can be corrected', async () => {
    await renderPill();
    await press('Calendar', 'Done, Pill', /^Pill, /);

    await pickDateTime('Done at', '07:15');
    await press('Save');

    expect(getControl(/^Pill, .*done at 07:15/i)).toBeOnTheScreen();
  });

  test('an entry added to a past day marks that day', async () => {
    await renderApp();

    await press('Calendar', '5 January', 'Add to this day', 'Journal entry', 'Okay', 'Save');

    expect(getControl('5 January, journal entry')).toBeOnTheScreen();
  });

  test('the calendar jumps to any month and back to today', async () => {
    await renderApp();

    await press('Calendar', /go to another month/, 'Previous year', 'March 2026');
    expect(screen.getByText(/Sunday,? 1 March/)).toBeOnTheScreen();

    await press('Go to today');
    expect(screen.getByText(/Tuesday,? 12 January/)).toBeOnTheScreen();
  });
});
