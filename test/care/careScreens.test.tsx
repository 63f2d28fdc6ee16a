import { screen } from '@testing-library/react-native';
import { saveAppointment } from '../../services/care/appointments';
import { saveCheckup } from '../../services/care/checkups';
import { loadLabReports, saveLabResults } from '../../services/care/labs';
import { addQuestion } from '../../services/care/questions';
import { getControl, pickDateTime, press, renderApp, runInApp, typeText } from '../support/renderApp';

const addVisit = (services, label, date) => saveAppointment(services, { label, date, time: '10:00' });

const addStiTest = (services) =>
  saveCheckup(services, {
    type: 'sti',
    name: '',
    date: '2026-10-25',
    result: 'Negative',
    nextDate: '2027-01-25',
  });

const addLabReport = (services) =>
  saveLabResults(services, {
    date: '2026-11-01',
    drawTime: null,
    rows: [{ test: 'Estradiol', value: '71', unit: 'pg/mL', range: '100–200' }],
  });

test('a question added on the Care tab goes to the next visit', async () => {
  await renderApp({ arrange: (services) => addVisit(services, 'Clinic', '2027-01-20') });
  await press('Care', 'Add a question');

  await typeText('Your question', 'Is my iron low?');
  await press('Save', /^Clinic, /);

  expect(getControl('Is my iron low?')).not.toBeChecked();
});

test('questions left open move to the next visit', async () => {
  await renderApp({
    arrange: async (services) => {
      const pastId = await addVisit(services, 'Earlier', '2027-01-11');
      await addQuestion(services, 'Asked', pastId);
      await addQuestion(services, 'Open', pastId);
      await addVisit(services, 'Later', '2027-02-01');
    },
  });

  await press(
    'Care',
    /^Appointments, /,
    /^Earlier, /,
    'Asked',
    'Move 1 open question to the next visit',
    'Back',
  );

  expect(getControl(/^Later, .*1 question to raise/)).toBeTruthy();
});

test('leaving unsaved notes asks first', async () => {
  await renderApp({ arrange: (services) => addVisit(services, 'Clinic', '2027-01-12') });
  await press('Care', /^Clinic, /, /^Add notes/);
  await typeText('Your notes', 'Keep the dose');

  await press('Back', 'Keep editing', 'Save');

  expect(screen.getByText('Keep the dose')).toBeTruthy();
});

test('an appointment without a time is not saved', async () => {
  await renderApp();
  await press('Care', /^No visit planned/);
  await pickDateTime('Date', '2027-01-20');

  await press('Save');

  expect(screen.getByText('Choose a time.')).toBeTruthy();
});

test('a saved checkup is listed with its result and next date', async () => {
  await renderApp();
  await press('Care', /^Checkups, /, 'Cervical screening');
  await typeText('Result', 'HPV not found');

  await press('3 years', 'Save');

  expect(getControl('Cervical screening, 12 Jan · HPV not found, Next on 12 Jan 2030')).toBeTruthy();
});

test('a next date becomes an appointment', async () => {
  await renderApp({ arrange: addStiTest });
  await press('Care', 'Checkups, STI test due soon', /^STI test, /, 'Make it an appointment');

  await pickDateTime('Time', '14:00');
  await press('Save', 'Back');

  expect(getControl(/^Appointment on 25 Jan/)).toBeTruthy();
});

test('a tap on a checkup reminder opens Checkups', async () => {
  const { reminderScheduler } = await renderApp({ arrange: addStiTest });
  const [{ id }] = reminderScheduler.getPending();

  await runInApp(() => {
    reminderScheduler.fire(id);
    reminderScheduler.tap(id);
  });

  expect(screen.getByText('Your checkups')).toBeTruthy();
});

test('several lab results are saved in one go, with a suggested name and unit', async () => {
  const services = await renderApp({ arrange: addLabReport });
  await press('Care', /^Lab results, /, 'Add results', 'Estradiol · pg/mL', 'Add another result');
  await typeText('Value, result 1', '5,100');
  await typeText('Test, result 2', 'TSH');
  await typeText('Value, result 2', '<0,05');

  await press('Save');

  expect(screen.getByText('<0,05')).toBeTruthy();
  expect((await loadLabReports(services, 1))[0].results).toMatchObject([
    { test: 'Estradiol', value: '5,100', unit: 'pg/mL', range: '' },
    { test: 'TSH', value: '<0,05' },
  ]);
});

test('an empty lab form says what is missing', async () => {
  await renderApp();

  await press('Care', /^Lab results, /, 'Add results', 'Save');

  expect(screen.getByText('Enter at least one result.')).toBeTruthy();
});

test('the message of an empty lab form goes once it is filled in', async () => {
  await renderApp();
  await press('Care', /^Lab results, /, 'Add results', 'Save');

  await typeText('Test, result 1', 'TSH');
  await typeText('Value, result 1', '2,1');

  expect(screen.queryAllByRole('alert').map(({ props }) => props.children)).toEqual([]);
});

test('a failed save keeps what was typed', async () => {
  const services = await renderApp();
  await press('Care', /^Lab results, /, 'Add results');
  await typeText('Test, result 1', 'TSH');
  await typeText('Value, result 1', '2,1');
  jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));

  await press('Save');

  expect(screen.getByText(/That didn’t work/)).toBeTruthy();
  expect(screen.getByDisplayValue('2,1')).toBeTruthy();
});

test('deleting a lab report asks, then empties the list', async () => {
  await renderApp({ arrange: addLabReport });

  await press('Care', /^Lab results, /, /^1 Nov 2026/, 'Delete these results', 'Delete');

  expect(screen.getByText('No lab results yet')).toBeTruthy();
});
