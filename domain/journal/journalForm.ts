import type { TFunction } from 'i18next';
import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import { MAX_NOTE_LENGTH, TEMPERATURE_LIMITS } from '../../constants/journal';
import type { JournalEntryInput, Mucus, OvulationTest } from '../../types/journal';
import type { TemperatureUnit } from '../../types/preferences';
import type { LocalDate } from '../../types/time';
import { parseDecimal } from '../../utils/parseDecimal';
import { isPlausibleTemperature } from './temperature';

export type JournalFormValues = Omit<JournalEntryInput, 'basalTemp'> & {
  temperatureText: string;
  temperatureUnit: TemperatureUnit;
};

const EXAMPLE_TEMPERATURES: Record<TemperatureUnit, number> = { celsius: 36.55, fahrenheit: 97.8 };

export const toJournalFormValues = (
  { basalTemp, ...otherValues }: JournalEntryInput,
  defaultUnit: TemperatureUnit,
): JournalFormValues => ({
  ...otherValues,
  temperatureText: basalTemp ? String(basalTemp.value) : '',
  temperatureUnit: basalTemp?.unit ?? defaultUnit,
});

export const toJournalEntryInput = (values: JournalFormValues): JournalEntryInput => {
  const { temperatureText, temperatureUnit, ...otherValues } = values;
  const value = parseDecimal(temperatureText);
  return {
    ...otherValues,
    note: values.note.trim(),
    basalTemp: value === null ? null : { value, unit: temperatureUnit },
  };
};

const findTemperatureError = (text: string, unit: TemperatureUnit, t: TFunction): string | null => {
  if (text.trim() === '') return null;
  const value = parseDecimal(text);
  if (value === null) return t('journal.errors.temperatureFormat', { example: EXAMPLE_TEMPERATURES[unit] });
  if (isPlausibleTemperature({ value, unit })) return null;
  return t('journal.errors.temperatureRange', {
    ...TEMPERATURE_LIMITS[unit],
    unit: t(`journal.temperatureUnits.${unit}`),
  });
};

export const createJournalFormSchema = (
  t: TFunction,
  maximumDate: LocalDate,
): ObjectSchema<JournalFormValues> =>
  object({
    date: string()
      .required()
      .test('notFuture', t('journal.errors.futureDate'), (date) => date <= maximumDate),
    time: string().required(),
    mood: number().nullable().defined(),
    pain: number().nullable().defined(),
    libido: number().nullable().defined(),
    sex: boolean().nullable().defined(),
    bodySigns: array(string().required()).defined(),
    mucus: string<Mucus>().nullable().defined(),
    ovulationTest: string<OvulationTest>().nullable().defined(),
    tags: array(string().required()).defined(),
    note: string()
      .defined()
      .max(MAX_NOTE_LENGTH, t('journal.errors.noteTooLong', { limit: MAX_NOTE_LENGTH })),
    temperatureUnit: string<TemperatureUnit>().required(),
    temperatureText: string()
      .defined()
      .test('temperature', (text, { parent, createError }) => {
        const message = findTemperatureError(text, (parent as JournalFormValues).temperatureUnit, t);
        return message === null || createError({ message });
      }),
  });
