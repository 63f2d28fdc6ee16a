import { EXPECTED_CYCLE_DAYS, formatAppleExport, formatAppleRecord, SAMPLE_FILES } from './sampleFiles';
import { getBleedingByDate, getSkipCounts, parseHistory, parseJsonHistory } from './support';

test.each(Object.entries(SAMPLE_FILES))('a %s file is recognized by its contents', async (source, text) => {
  expect(await parseHistory(text)).toMatchObject({ source, cycleDays: EXPECTED_CYCLE_DAYS });
});

describe('drip', () => {
  const parseEntry = async (header: string, cells: string) =>
    (await parseHistory(`date,${header}\n2026-05-01,${cells}`)).entries[0];

  test('bleeding value 0 is spotting', async () => {
    const history = await parseHistory('date,bleeding.value\n2026-05-01,0\n2026-05-02,');
    expect(getBleedingByDate(history)).toEqual({ '2026-05-01': 'spotting' });
  });

  test('excluded bleeding is kept as not menstrual', async () => {
    const { cycleDays } = await parseHistory('date,bleeding.exclude,bleeding.value\n2026-05-01,true,3');
    expect(cycleDays).toMatchObject([{ bleeding: 'heavy', isMenstrual: false }]);
  });

  test('a temperature keeps its time', async () => {
    const entry = await parseEntry('temperature.value,temperature.time', '36.55,06:30');
    expect(entry).toMatchObject({ basalTemp: { value: 36.55, unit: 'celsius' }, time: '06:30' });
  });

  test('an excluded temperature is reported', async () => {
    const history = await parseHistory('date,temperature.value,temperature.exclude\n2026-05-01,37.9,true');
    expect([history.entries, getSkipCounts(history)]).toEqual([[], { excludedValue: 1 }]);
  });

  test('an unquoted decimal comma is reported instead of shifting the columns', async () => {
    const history = await parseHistory(
      'date,temperature.value,temperature.exclude,note.value\n2026-05-01,36,55,,',
    );
    expect([history.entries, getSkipCounts(history)]).toEqual([[], { invalidValue: 1 }]);
  });

  test.each([
    ['0,0', 'dry'],
    ['1,1', 'creamy'],
    ['2,0', 'watery'],
    ['3,2', 'eggWhite'],
  ])('mucus feeling and texture %s give %s', async (cells, mucus) => {
    expect(await parseEntry('mucus.feeling,mucus.texture', cells)).toMatchObject({ mucus });
  });

  test('desire 0 is low libido', async () => {
    expect(await parseEntry('desire.value', '0')).toMatchObject({ libido: 1 });
  });

  test('sex.none does not cancel sex', async () => {
    expect(await parseEntry('sex.partner,sex.none', 'true,true')).toMatchObject({ sex: true });
  });

  test('a note about sex stays out of the entry note', async () => {
    expect(await parseEntry('sex.solo,sex.note', 'true,private')).toMatchObject({ sex: true, note: '' });
  });

  test('mood and pain become labels and never scores', async () => {
    const entry = await parseEntry(
      'pain.tenderBreasts,pain.ovulationPain,mood.sad,mood.happy',
      'true,true,true,false',
    );
    expect(entry).toMatchObject({
      mood: null,
      pain: null,
      bodySigns: ['tenderChest', 'Ovulation pain'],
      tags: ['Sad'],
    });
  });

  test.each([
    ['said ""no""', 'said "no"'],
    ['""No"" was the answer', '"No" was the answer'],
    ['"yes, ""no""\nmaybe"', 'yes, "no"\nmaybe'],
  ])('the doubled quotes of %j are undone', async (cell, note) => {
    expect(await parseEntry('note.value,desire.value', `${cell},1`)).toMatchObject({ note, libido: 2 });
  });
});

describe('Clue', () => {
  const parseMeasurement = (type: string, value: unknown) =>
    parseJsonHistory([{ type, date: '2026-05-01', value }]);

  test('a .cluedata day keeps its UTC date and all its values', async () => {
    const day = {
      day: '2021-01-01T00:00:00Z',
      period: 'spotting',
      fluid: 'egg-white',
      pain: ['cramps'],
      mood: ['happy'],
    };
    const history = await parseJsonHistory({
      data: [{ ...day, sex: ['protected'], test: ['ovulation_test_pos'], tags: ['iPad'] }],
    });
    expect(getBleedingByDate(history)).toEqual({ '2021-01-01': 'spotting' });
    expect(history.entries).toMatchObject([
      { mucus: 'eggWhite', bodySigns: ['cramps'], tags: ['Happy', 'iPad'], sex: true, ovulationTest: 'pos' },
    ]);
  });

  test.each([
    ['very_heavy', { '2026-05-01': 'heavy' }],
    ['none', {}],
  ])('period %s', async (option, expected) => {
    expect(getBleedingByDate(await parseMeasurement('period', { option }))).toEqual(expected);
  });

  test('spotting does not replace a flow of the same date', async () => {
    const history = await parseJsonHistory([
      { type: 'period', date: '2026-05-01', value: { option: 'light' } },
      { type: 'spotting', date: '2026-05-01', value: [{ option: 'brown' }] },
    ]);
    expect(getBleedingByDate(history)).toEqual({ '2026-05-01': 'light' });
  });

  test('no_sex_today is not sex', async () => {
    expect((await parseMeasurement('sex_life', [{ option: 'no_sex_today' }])).entries).toEqual([]);
  });

  test.each([
    ['bbt', { celsius: 38.1, excluded: true }, 'excludedValue'],
    ['bbt', { celsius: 3.65 }, 'implausibleTemperature'],
    ['discharge', [{ option: 'atypical' }], 'unsupported'],
    ['tests', [{ option: 'pregnancy_positive' }], 'unsupported'],
    ['notes', { text: 'a'.repeat(10_001) }, 'tooLong'],
  ])('an unusable %s value is reported', async (type, value, reason) => {
    const history = await parseMeasurement(type, value);
    expect([history.entries, getSkipCounts(history)]).toEqual([[], { [reason]: 1 }]);
  });
});

describe('Flo', () => {
  const parseCycles = (...cycles: object[]) => parseJsonHistory({ operationalData: { cycles } });
  const parseEvents = (...events: object[]) =>
    parseJsonHistory({
      pointEventsManualData: {
        point_events_manual_v2: events.map((event) => ({ date: '2026-05-01', ...event })),
      },
    });
  const TWO_DAYS = { period_start_date: '2026-05-01', period_end_date: '2026-05-02' };

  test('unsorted cycles come out in order, and an open one gives its first day', async () => {
    const history = await parseCycles(
      { period_start_date: '2026-06-01 00:00:00.0', period_end_date: null },
      TWO_DAYS,
    );
    expect(history.cycleDays.map(({ date }) => date)).toEqual(['2026-05-01', '2026-05-02', '2026-06-01']);
  });

  test('predicted days are reported', async () => {
    const history = await parseCycles({ period_start_date: '2027-01-12', period_end_date: '2027-01-15' });
    expect([history.cycleDays.length, getSkipCounts(history)]).toEqual([1, { futureDate: 3 }]);
  });

  test.each(['{"0": 3, "1": 1}', '{"1": 3, "2": 1}'])(
    'intensity %s proves its first index',
    async (intensity) => {
      const history = await parseCycles({ ...TWO_DAYS, period_intensity: intensity });
      expect(Object.values(getBleedingByDate(history))).toEqual(['heavy', 'light']);
    },
  );

  test('an intensity whose index is unproven is not used', async () => {
    const { cycleDays } = await parseCycles({ ...TWO_DAYS, period_intensity: '{"1": 3}' });
    expect(cycleDays.map((day) => day.isLevelAssumed)).toEqual([true, true]);
  });

  test('a pregnancy is excluded from the estimate', async () => {
    expect((await parseCycles({ ...TWO_DAYS, pregnant: true })).excludedCycleStartDates).toEqual([
      '2026-05-01',
    ]);
  });

  test('local_date is preferred to date', async () => {
    const { entries } = await parseEvents({
      category: 'Fluid',
      subcategory: 'Eggwhite',
      local_date: '2026-04-30 23:00:00.0',
    });
    expect(entries).toMatchObject([{ date: '2026-04-30', mucus: 'eggWhite' }]);
  });

  test('the events of one date form one entry', async () => {
    const { entries } = await parseEvents(
      { category: 'Temperature', subcategory: 'Basal', properties: '{"value": 36.7}' },
      { category: 'OvulationTest', subcategory: 'Positive' },
      { category: 'Mood', subcategory: 'LowEnergy' },
    );
    expect(entries).toMatchObject([
      { basalTemp: { value: 36.7 }, ovulationTest: 'pos', tags: ['Low energy'], mood: null },
    ]);
  });

  test.each([
    { category: 'Sex', subcategory: 'SexNone' },
    { category: 'Symptom', subcategory: 'Headache', deleted: true },
  ])('%j adds nothing', async (event) => {
    expect((await parseEvents(event)).entries).toEqual([]);
  });

  test('a note is kept', async () => {
    const { entries } = await parseJsonHistory({
      operationalData: { notes: [{ date: '2026-05-01', text: 'Calm' }] },
    });
    expect(entries).toMatchObject([{ note: 'Calm' }]);
  });
});

describe('Apple Health', () => {
  const START_DATE = '2026-04-12 23:30:00 -0500';
  const parseRecord = (type: string, value: string, unit?: string) =>
    parseHistory(formatAppleExport([formatAppleRecord(type, START_DATE, value, unit)]));

  test.each([
    ['MenstrualFlow', 'MenstrualFlowHeavy', { '2026-04-12': 'heavy' }],
    ['MenstrualFlow', 'VaginalBleedingUnspecified', { '2026-04-12': 'medium' }],
    ['MenstrualFlow', 'VaginalBleedingNone', {}],
    ['IntermenstrualBleeding', 'NotApplicable', { '2026-04-12': 'spotting' }],
  ])('%s with %s keeps the date as written', async (type, value, expected) => {
    const history = await parseRecord(`CategoryTypeIdentifier${type}`, `HKCategoryValue${value}`);
    expect(getBleedingByDate(history)).toEqual(expected);
  });

  test.each([
    ['OvulationTestResult', 'OvulationTestResultLuteinizingHormoneSurge', [{ ovulationTest: 'pos' }]],
    ['OvulationTestResult', 'OvulationTestResultPositive', [{ ovulationTest: 'pos' }]],
    ['OvulationTestResult', 'OvulationTestResultNegative', [{ ovulationTest: 'neg' }]],
    ['OvulationTestResult', 'OvulationTestResultEstrogenSurge', []],
    ['OvulationTestResult', 'OvulationTestResultIndeterminate', []],
    ['CervicalMucusQuality', 'CervicalMucusQualityWatery', [{ mucus: 'watery' }]],
    ['SexualActivity', 'NotApplicable', [{ sex: true }]],
  ])('%s with %s', async (type, value, expected) => {
    expect(
      (await parseRecord(`CategoryTypeIdentifier${type}`, `HKCategoryValue${value}`)).entries,
    ).toMatchObject(expected);
  });

  test.each([
    ['2026-04-13 00:59:59', 1],
    ['2026-04-15 00:00:00', 3],
    ['2026-04-15 23:59:59', 4],
  ])('a flow record from 12 April until %s covers %d days', async (endDate, dayCount) => {
    const record = formatAppleRecord(
      'CategoryTypeIdentifierMenstrualFlow',
      START_DATE,
      'HKCategoryValueMenstrualFlowLight',
    );
    const { cycleDays } = await parseHistory(
      formatAppleExport([record.replace('/>', ` endDate="${endDate} -0500"/>`)]),
    );
    expect(cycleDays).toHaveLength(dayCount);
  });

  test('a temperature keeps its unit', async () => {
    const { entries } = await parseRecord('QuantityTypeIdentifierBasalBodyTemperature', '97.8', 'degF');
    expect(entries).toMatchObject([{ basalTemp: { value: 97.8, unit: 'fahrenheit' }, time: '23:30' }]);
  });

  test('a truncated export is refused', async () => {
    await expect(parseHistory(SAMPLE_FILES.appleHealth.slice(0, -200))).rejects.toMatchObject({
      reason: 'damaged',
    });
  });
});
