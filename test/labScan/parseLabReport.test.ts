import fc from 'fast-check';
import { parseLabReport } from '../../domain/labScan/parseLabReport';
import { createTextPage } from '../fakes/premium/createTextPage';
import { REPORTS } from './reports';

const HORMONE_PANEL = REPORTS['a hormone panel with ranges by cycle phase'];

const listRows = (...pages) =>
  parseLabReport(pages).rows.map(({ test, value, unit, range }) => [test, value, unit, range].join(' | '));

const parseDate = (text) => {
  const { date, alternativeDate } = parseLabReport([createTextPage(text)]);
  return [date, alternativeDate];
};

describe.each(Object.entries(REPORTS))('%s', (_title, { text, date, rows }) => {
  test('gives exactly its rows', () => {
    expect(listRows(createTextPage(text))).toEqual(rows);
  });

  test('gives its date', () => {
    expect(parseDate(text)).toEqual([date, null]);
  });

  test.each([-4, 2.5, 90, 181])('gives the same rows from a photo rotated by %d degrees', (degrees) => {
    expect(listRows(createTextPage(text, degrees))).toEqual(rows);
  });
});

test('the order in which text arrives does not change the rows', () => {
  const page = createTextPage(HORMONE_PANEL.text);
  const shuffledLines = fc.shuffledSubarray(page.lines, { minLength: page.lines.length });

  fc.assert(
    fc.property(shuffledLines, (lines) => {
      expect(listRows({ ...page, lines })).toEqual(HORMONE_PANEL.rows);
    }),
    { numRuns: 20 },
  );
});

test('a page without a header continues the columns of the page before', () => {
  const firstPage = createTextPage(
    'Test      Previous    Result    Unit\nSodium    138         140       mmol/L',
  );
  const secondPage = createTextPage('Urea      4.1         5.2       mmol/L');

  expect(listRows(firstPage, secondPage)).toEqual(['Sodium | 140 | mmol/L | ', 'Urea | 5.2 | mmol/L | ']);
});

test('a raised exponent stays an exponent', () => {
  const createRun = (text, x, y, height) => [
    { text, box: { x, y, width: text.length * height * 0.6, height } },
  ];
  const lines = [
    createRun('Platelets', 0, 10, 10),
    createRun('250', 100, 10, 10),
    createRun('10', 200, 10, 10),
    createRun('9', 212, 9, 6),
    createRun('/L', 215.6, 10, 10),
  ];

  expect(listRows({ width: 300, height: 40, lines })).toEqual(['Platelets | 250 | 10⁹/L | ']);
});

test('a letter without results gives no rows', () => {
  const letter = `
    Riverside Clinic          105 - 108 Mill Lane          Tel 0113 496 0000
    Leeds   LS1 4AB           Room  12                     Page 1 of 2
    Your appointment is on 14 January 2027 at 10:30.
    Please take 2 tablets and drink 500 ml of water.
    Opening hours             8 - 18
    Invoice total             120.00`;

  expect(listRows(createTextPage(letter))).toEqual([]);
});

test('any text gives only values that are printed in it', () => {
  const word = fc.constantFrom(
    'Test',
    'Result',
    'Unit',
    'TSH',
    '<',
    '1,5',
    '-',
    '3',
    'H',
    'mg/dL',
    '(',
    ')',
    ':',
    ' ',
    '\n',
  );

  fc.assert(
    fc.property(fc.array(word, { maxLength: 60, size: 'max' }), (words) => {
      const text = words.join(' ');
      for (const { value } of parseLabReport([createTextPage(text)]).rows) {
        expect(text.replace(/ +/g, ' ')).toContain(value);
      }
    }),
  );
});

describe('the date', () => {
  test('is never the date of birth', () => {
    expect(parseDate('Date of birth: 14.03.1991')).toEqual([null, null]);
  });

  test('takes its label from the line above', () => {
    const text = 'DATE OF BIRTH    REPORTED      COLLECTED\n1991-03-14       2027-01-06    2027-01-04';

    expect(parseDate(text)).toEqual(['2027-01-04', null]);
  });

  test('has two readings when day and month could be swapped', () => {
    expect(parseDate('Collected: 4/6/2026')).toEqual(['2026-06-04', '2026-04-06']);
  });

  test('prefers month first beside a US address', () => {
    expect(parseDate('Springfield, IL 62701\nCollected: 4/6/2026')).toEqual(['2026-04-06', '2026-06-04']);
  });

  test('follows the order that another date proves', () => {
    expect(parseDate('DOB: 03/14/1991\nCollected: 4/6/2026')).toEqual(['2026-04-06', null]);
  });

  test('is missing when the year is', () => {
    expect(parseDate('Collected: 02 Dec, 202X')).toEqual([null, null]);
  });
});
