import type { ImportedHistory, ParseOptions } from '../../types/imports';
import type { DayRecorder } from './dayRecorder';
import { createHistoryBuilder } from './historyBuilder';
import { humanizeIdentifier, isJsonObject, parseFlag, toJsonObject, toKey, toList, toText } from './values';

type ValueReader = (day: DayRecorder, value: unknown) => void;

/** An option is a bare string in a .cluedata file, and `{ option }` in measurements.json. */
const readOptions =
  (addOption: ValueReader): ValueReader =>
  (day, value) =>
    toList(value).forEach((item) => addOption(day, isJsonObject(item) ? item.option : item));

const readTemperature: ValueReader = (day, value) => {
  const { celsius, fahrenheit, temperature, excluded } = toJsonObject(value);
  if (parseFlag(excluded) !== false) day.skip('excludedValue', day.date);
  else day.addTemperature(celsius ?? fahrenheit ?? temperature ?? value);
};

const readMoods = readOptions((day, option) => day.addMood(option));
const readMucus = readOptions((day, option) => day.addMucus(option));
const readSex = readOptions((day, option) => day.addSexOption(option));
const readTests = readOptions((day, option) => day.addOvulationTest(option));

/** By the type of a measurement, or the key of a .cluedata day. */
const VALUE_READERS = new Map<string, ValueReader>([
  ['period', readOptions((day, option) => day.addFlow(option))],
  ['spotting', (day) => day.addFlow('spotting')],
  ['bbt', readTemperature],
  ['pain', readOptions((day, option) => toKey(option) !== 'painfree' && day.addBodySign(option))],
  ['feelings', readMoods],
  ['mood', readMoods],
  ['discharge', readMucus],
  ['fluid', readMucus],
  ['sexlife', readSex],
  ['sex', readSex],
  ['tests', readTests],
  ['test', readTests],
  ['tags', readOptions((day, option) => day.addTag(option))],
  ['notes', (day, value) => day.addNote(isJsonObject(value) ? value.text : value)],
]);

const addValue = (day: DayRecorder, type: unknown, value: unknown): void => {
  if (toList(value).length === 0) return;
  const readValue = VALUE_READERS.get(toKey(type));
  if (readValue) readValue(day, value);
  else day.skip('unsupported', humanizeIdentifier(toText(type)));
};

export const isClueMeasurements = (json: unknown): json is unknown[] =>
  Array.isArray(json) &&
  json.some((item) => isJsonObject(item) && 'type' in item && 'date' in item && 'value' in item);

/** `cycleAttributes` is the contents of cycle_attributes.json, which only the zip has. */
export const parseClueMeasurements = (
  measurements: unknown[],
  cycleAttributes: unknown,
  options: ParseOptions,
): ImportedHistory => {
  const builder = createHistoryBuilder('clue', options);
  for (const { type, date, value } of measurements.map(toJsonObject)) {
    const day = builder.openDay(date);
    if (day) addValue(day, type, value);
  }
  for (const { startDate, excluded } of toList(cycleAttributes).map(toJsonObject)) {
    if (parseFlag(excluded)) builder.openDay(startDate)?.excludeCycle();
  }
  return builder.build();
};

export const isClueData = (json: unknown): json is { data: unknown[] } =>
  isJsonObject(json) &&
  Array.isArray(json.data) &&
  json.data.some((item) => isJsonObject(item) && 'day' in item);

export const parseClueData = ({ data }: { data: unknown[] }, options: ParseOptions): ImportedHistory => {
  const builder = createHistoryBuilder('clue', options);
  for (const { day: date, ...values } of data.map(toJsonObject)) {
    const day = builder.openDay(date);
    if (day) for (const [type, value] of Object.entries(values)) addValue(day, type, value);
  }
  return builder.build();
};
