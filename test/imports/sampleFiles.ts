import { addLocalDays } from '../../utils/localDate';

// One synthetic history in each source's format: four bleedings of three days, 30 days apart.
export const START_DATES = ['2026-10-05', '2026-11-04', '2026-12-04', '2027-01-03'];

const DAYS = START_DATES.flatMap((startDate) =>
  (['Medium', 'Heavy', 'Light'] as const).map((flow, offset) => ({
    date: addLocalDays(startDate, offset),
    flow,
  })),
);

export const EXPECTED_CYCLE_DAYS = DAYS.map(({ date, flow }) => ({ date, bleeding: flow.toLowerCase() }));

const DRIP_LEVELS = { Light: 1, Medium: 2, Heavy: 3 };

export const formatAppleRecord = (type: string, startDate: string, value: string, unit = ''): string =>
  ` <Record type="HK${type}" sourceName="Zoë’s phone" unit="${unit}" startDate="${startDate}" value="${value}"/>`;

export const formatAppleExport = (records: string[]): string =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE HealthData [',
    '<!-- HealthKit Export Version: 14 -->',
    '<!ELEMENT HealthData (ExportDate,Me,(Record|Workout)*)>',
    '<!ATTLIST Record type CDATA #REQUIRED>',
    ']>',
    '<HealthData locale="en_GB">',
    ...records,
    '</HealthData>\n',
  ].join('\n');

export const SAMPLE_FILES = {
  drip: [
    'date,temperature.value,bleeding.value,bleeding.exclude,note.value,pain.cramps',
    ...DAYS.map(
      ({ date, flow }) => `${date},36.45,${DRIP_LEVELS[flow]},false,"Tea, then a walk",${flow === 'Heavy'}`,
    ),
  ].join('\n'),
  clue: JSON.stringify([
    ...DAYS.map(({ date, flow }) => ({ type: 'period', date, value: { option: flow.toLowerCase() } })),
    ...START_DATES.flatMap((date) => [
      { type: 'pain', date, value: [{ option: 'period_cramps' }] },
      { type: 'bbt', date, value: { celsius: 36.45, excluded: false } },
      { type: 'weight', date, value: { kilograms: 60 } },
      { type: 'sleep_duration', date, value: { minutes: 450 } },
    ]),
  ]),
  flo: JSON.stringify({
    operationalData: {
      cycles: START_DATES.map((date) => ({
        period_start_date: `${date} 00:00:00.0`,
        period_end_date: `${addLocalDays(date, 2)} 00:00:00.0`,
        period_intensity: '{"0": 2, "1": 3, "2": 1}',
        pregnant: false,
      })),
    },
  }),
  appleHealth: formatAppleExport(
    DAYS.map(({ date, flow }) =>
      formatAppleRecord(
        'CategoryTypeIdentifierMenstrualFlow',
        `${date} 06:00:00 -0500`,
        `HKCategoryValueVaginalBleeding${flow}`,
      ),
    ),
  ),
  spreadsheet: ['Date,Flow', ...DAYS.map(({ date, flow }) => `${date},${flow}`)].join('\n'),
};

/** The two bleedings before START_DATES. */
export const EARLIER_SPREADSHEET = 'Start,End\n2026-08-07,2026-08-10\n2026-09-05,2026-09-09';
