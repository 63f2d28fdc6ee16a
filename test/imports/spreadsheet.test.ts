import { getBleedingByDate, getSkipCounts, parseHistory } from './support';

const EXPECTED_BLEEDING = { '2026-03-14': 'heavy', '2026-03-15': 'light' };

test.each([
  ['semicolons', 'Date;Flow\n2026-03-14;heavy\n2026-03-15;light'],
  ['tabs', 'Date\tFlow\n2026-03-14\theavy\n2026-03-15\tlight'],
  ['a byte-order mark and CRLF', '\ufeffDate,Flow\r\n2026-03-14,heavy\r\n2026-03-15,light\r\n'],
  ['header case and spaces', ' FLOW , date \n Heavy , 2026-03-14\nLIGHT,2026-03-15'],
  ['empty rows', '\nDate,Flow\n,\n2026-03-14,heavy\n\n2026-03-15,light\n,\n'],
  ['a title', 'My cycle, 2026\nFrom: March\n\nDate;Flow\n2026-03-14;heavy\n2026-03-15;light'],
  ['German words', 'Datum;Blutung\n14.03.2026;stark\n15.03.2026;leicht'],
  ['Spanish words', 'Fecha;Flujo\n14/03/2026;abundante\n15/03/2026;ligero'],
])('a file with %s gives the same days as a clean one', async (_, text) => {
  const history = await parseHistory(text);
  expect([getBleedingByDate(history), history.skipped]).toEqual([EXPECTED_BLEEDING, []]);
});

test.each([
  '2026/3/14',
  '20260314',
  '2026-03-14T23:30:00-08:00',
  '14.3.26',
  '3/14/2026 12:00 AM',
  '14-Mar-26',
  'Saturday, March 14th, 2026',
  '14. März 2026',
  '14 de marzo de 2026',
  '46095',
])('%s is 14 March 2026', async (date) => {
  expect(getBleedingByDate(await parseHistory(`Date;Flow\n${date};heavy`))).toEqual({
    '2026-03-14': 'heavy',
  });
});

describe('day and month', () => {
  const AMBIGUOUS_TEXT = 'Date,Flow\n01/01/2026,light\n03/04/2026,heavy';

  test('an ambiguous file raises the question with its first ambiguous date', async () => {
    const expected = { reason: 'dateOrderRequired', example: { value: '03/04/2026', lineNumber: 3 } };
    await expect(parseHistory(AMBIGUOUS_TEXT)).rejects.toMatchObject(expected);
  });

  test.each([
    ['dayFirst', '2026-04-03'],
    ['monthFirst', '2026-03-04'],
  ] as const)('the answer %s gives %s', async (dateOrder, date) => {
    expect((await parseHistory(AMBIGUOUS_TEXT, { dateOrder })).cycleDays[1].date).toBe(date);
  });

  test('one unambiguous date decides for the file', async () => {
    expect((await parseHistory(`${AMBIGUOUS_TEXT}\n03/25/2026,light`)).cycleDays[1].date).toBe('2026-03-04');
  });

  test('contradicting dates raise the question', async () => {
    const text = `${AMBIGUOUS_TEXT}\n03/25/2026,light\n25/03/2026,light`;
    await expect(parseHistory(text)).rejects.toMatchObject({ reason: 'dateOrderRequired' });
  });
});

test('a start and an end include both days', async () => {
  const { cycleDays } = await parseHistory('Start date,End date\n2026-02-27,2026-03-01');
  expect(cycleDays.map(({ date }) => date)).toEqual(['2026-02-27', '2026-02-28', '2026-03-01']);
});

test('a range as long as a cycle gives only its first day', async () => {
  const history = await parseHistory('Start,End\n2026-03-01,2026-03-28');
  expect([history.cycleDays.length, getSkipCounts(history)]).toEqual([1, { longRange: 1 }]);
});

test('a decimal comma is read in a temperature', async () => {
  const { entries } = await parseHistory('Date;Flow;Temperature (°C)\n2026-03-14;;36,55');
  expect(entries).toMatchObject([{ basalTemp: { value: 36.55, unit: 'celsius' } }]);
});

test('1 is bleeding in a column of 0 and 1', async () => {
  const history = await parseHistory('Date,Period\n2026-03-14,1\n2026-03-15,0');
  expect(history.cycleDays).toMatchObject([{ date: '2026-03-14', isLevelAssumed: true }]);
});

test.each([
  ['Date,Flow\n2026-02-30,heavy', 'invalidDate', '2026-02-30'],
  ['Date,Flow\n1026-03-14,heavy', 'invalidDate', '1026-03-14'],
  ['Date,Flow\n26-03-14,heavy', 'invalidDate', '26-03-14'],
  ['Date,Flow\n2027-01-13,heavy', 'futureDate', '2027-01-13'],
  ['Date,Flow\n2026-03-14,2', 'invalidValue', '2'],
  ['Date,Flow\n2026-03-14,heavy,light', 'invalidRow', '2026-03-14,heavy,light'],
  ['Date,Flow,Weight\n2026-03-14,,60', 'unsupported', 'Weight'],
  ['Start,End\n2026-03-14,2026-03-10', 'invalidRange', '2026-03-14'],
])('%j is skipped as %s', async (text, reason, value) => {
  expect(await parseHistory(text)).toMatchObject({
    cycleDays: [],
    skipped: [{ reason, examples: [{ value }] }],
  });
});

test('an unclosed quote is refused with its row', async () => {
  const text = 'Date,Flow,Note\n2026-03-14,heavy,"oops\n2026-03-15,light,';
  await expect(parseHistory(text)).rejects.toMatchObject({
    reason: 'unclosedQuote',
    example: { lineNumber: 2 },
  });
});

test('two columns for one field are refused', async () => {
  await expect(parseHistory('Date,Flow,Bleeding\n2026-03-14,heavy,')).rejects.toMatchObject({
    reason: 'duplicateColumn',
  });
});
