import fc from 'fast-check';
import { describeDoseGap } from '../../domain/care/describe';
import { suggestLabTests } from '../../domain/care/suggestLabTests';
import { loadLabReport, loadLabReports, loadLabTests, saveLabResults } from '../../services/care/labs';
import { loadOccurrences } from '../../services/doses/readOccurrences';
import { completeDose } from '../../services/doses/recordDose';
import { addSource } from '../../services/sources/addSource';
import { createTestServices } from '../support/createTestServices';
import { createDailySchedule } from '../support/sourceInputs';

const createRow = (fields) => ({ test: 'Estradiol', value: '164', unit: '', range: '', ...fields });

const saveRows = (services, rows, report = {}, options) =>
  saveLabResults(
    services,
    { date: '2027-01-12', drawTime: null, rows: rows.map(createRow), ...report },
    options,
  );

const loadValues = async (services, reportId) =>
  (await loadLabReport(services, reportId)).results.map(({ value }) => value);

test('values stay as printed and in printed order', async () => {
  const services = createTestServices();
  const values = ['<0,05', '5,100', 'negative', '007', '1.10', '1e3', '1:160', '≥ 90'];

  const reportId = await saveRows(
    services,
    values.map((value) => ({ value })),
  );

  expect(await loadValues(services, reportId)).toEqual(values);
});

test('any text in any field reads back unchanged', async () => {
  const services = createTestServices();
  const text = fc.string({ unit: 'grapheme', minLength: 1 }).filter((value) => value === value.trim());
  await fc.assert(
    fc.asyncProperty(fc.record({ test: text, value: text, unit: text, range: text }), async (row) => {
      const { results } = await loadLabReport(services, await saveRows(services, [row]));
      expect(results).toMatchObject([{ ...row }]);
    }),
    { numRuns: 30 },
  );
});

test('blank rows are dropped', async () => {
  const services = createTestServices();

  const reportId = await saveRows(services, [{ test: ' ', value: '' }, { value: '0' }]);

  expect(await loadValues(services, reportId)).toEqual(['0']);
});

test.each([
  [[{ value: '' }], 'valueRequired'],
  [[{ test: '' }], 'testRequired'],
  [[{ test: '', value: '' }], 'rowRequired'],
])('%j is rejected with %s', async (rows, message) => {
  await expect(saveRows(createTestServices(), rows)).rejects.toThrow(message);
});

test('an edit replaces the rows and keeps the source', async () => {
  const services = createTestServices();
  const reportId = await saveRows(services, [{ value: '1' }, { value: '2' }], {}, { source: 'scan' });

  await saveRows(services, [{ value: '3' }], {}, { reportId });

  expect(await loadLabReports(services, 10)).toMatchObject([{ source: 'scan', results: [{ value: '3' }] }]);
});

test('a test is listed once, with its latest result', async () => {
  const services = createTestServices();
  await saveRows(services, [{ value: '164' }]);
  await saveRows(services, [{ test: 'ESTRADIOL', value: '71' }], { date: '2026-07-01' });

  expect(await loadLabTests(services)).toMatchObject([{ resultCount: 2, latest: { value: '164' } }]);
});

test('suggestions ignore case and accents, and leave out tests already in the report', () => {
  const tests = ['Östradiol', 'Östron', 'TSH'].map((test) => ({
    latest: createRow({ test }),
    resultCount: 1,
  }));

  expect(suggestLabTests(tests, 'ostr', ['Östron']).map(({ test }) => test)).toEqual(['Östradiol']);
});

describe('the time since the last hormone dose', () => {
  const takeDose = async (services, date, time) => {
    services.clock.setLocalTime(`${date}T${time}`);
    for (const { id } of await loadOccurrences(services, { startDate: date, endDate: date })) {
      await completeDose(services, id);
    }
  };

  const arrangeDoses = async () => {
    const services = createTestServices({ now: '2027-01-09T06:00' });
    const phases = [
      {
        startsAt: '2027-01-09T00:00',
        endsAt: null,
        dose: '',
        schedule: createDailySchedule('2027-01-09', ['07:00']),
      },
    ];
    await addSource(services, { type: 'hrt', purpose: 'therapy', form: 'gel', name: 'Gel', phases });
    await addSource(services, {
      type: 'supplement',
      purpose: 'medication',
      form: 'tablet',
      name: 'Iron',
      phases,
    });
    await takeDose(services, '2027-01-09', '07:00');
    await takeDose(services, '2027-01-12', '09:30');
    return services;
  };

  const loadGapTexts = async (services) =>
    (await loadLabReports(services, 1))[0].doseGaps.map((gap) => describeDoseGap(gap, services.i18n.t));

  test('counts from the last hormone dose before the draw', async () => {
    const services = await arrangeDoses();

    await saveRows(services, [{}], { drawTime: '09:15' });

    expect(await loadGapTexts(services)).toEqual(['3 days 2 h after the last recorded dose of Gel']);
  });

  test('does not change after travel', async () => {
    const services = await arrangeDoses();
    await saveRows(services, [{}], { drawTime: '10:15' });

    services.clock.setTimeZone('Pacific/Auckland');

    expect(await loadGapTexts(services)).toEqual(['45 min after the last recorded dose of Gel']);
  });

  test('is absent without a draw time', async () => {
    const services = await arrangeDoses();

    await saveRows(services, [{}]);

    expect(await loadGapTexts(services)).toEqual([]);
  });
});
