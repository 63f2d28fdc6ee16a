import { EMPTY_JOURNAL_VALUES } from '../../constants/journal';
import {
  createJournalFormSchema,
  toJournalEntryInput,
  toJournalFormValues,
} from '../../domain/journal/journalForm';
import { createI18n } from '../../utils/i18n';

const EMPTY_INPUT = { ...EMPTY_JOURNAL_VALUES, date: '2027-01-12', time: '09:41' };

const submitTemperature = (temperatureText, unit) =>
  toJournalEntryInput(
    createJournalFormSchema(createI18n().t, '2027-01-12').validateSync({
      ...toJournalFormValues(EMPTY_INPUT, unit),
      temperatureText,
    }),
  ).basalTemp;

test.each([
  ['36,55', 'celsius', 36.55],
  [' 36.55 ', 'celsius', 36.55],
  ['34', 'celsius', 34],
  ['42', 'celsius', 42],
  ['97.8', 'fahrenheit', 97.8],
])('"%s" in %s is saved as %d in that unit', (text, unit, value) => {
  expect(submitTemperature(text, unit)).toEqual({ value, unit });
});

test.each([
  ['33,9', 'celsius', 'from 34 to 42 °C'],
  ['3655', 'celsius', 'from 34 to 42 °C'],
  ['36.5', 'fahrenheit', 'from 93 to 108 °F'],
  ['108.1', 'fahrenheit', 'from 93 to 108 °F'],
  ['warm', 'celsius', 'just the number'],
])('"%s" in %s is asked for again', (text, unit, expectedMessage) => {
  expect(() => submitTemperature(text, unit)).toThrow(expectedMessage);
});

test('a blank temperature is unset', () => {
  expect(submitTemperature(' ', 'celsius')).toBeNull();
});

test('a temperature opens in its own unit, whatever the preferred one', () => {
  const input = { ...EMPTY_INPUT, basalTemp: { value: 97.8, unit: 'fahrenheit' } };
  expect(toJournalFormValues(input, 'celsius')).toMatchObject({
    temperatureText: '97.8',
    temperatureUnit: 'fahrenheit',
  });
});
