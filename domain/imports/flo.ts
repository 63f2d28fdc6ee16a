import type { ImportedHistory, ParseOptions } from '../../types/imports';
import type { LocalDate } from '../../types/time';
import type { DayRecorder } from './dayRecorder';
import { createHistoryBuilder, type HistoryBuilder } from './historyBuilder';
import {
  humanizeIdentifier,
  isJsonObject,
  parseFlag,
  toJsonObject,
  toKey,
  toList,
  toText,
  type JsonObject,
} from './values';
import { findOvulationTest } from './vocabulary';

type Period = { dates: LocalDate[]; intensities: JsonObject; isPregnancy: boolean };

const FLOW_BY_INTENSITY = new Map([
  ['1', 'light'],
  ['2', 'medium'],
  ['3', 'heavy'],
]);

/** Flo writes some objects as JSON inside a string. */
const readEmbeddedObject = (value: unknown, builder: HistoryBuilder): JsonObject => {
  if (typeof value !== 'string' || value === '') return toJsonObject(value);
  try {
    return toJsonObject(JSON.parse(value));
  } catch {
    builder.skip('invalidValue', value);
    return {};
  }
};

const listLiveRecords = (value: unknown): JsonObject[] =>
  toList(value)
    .map(toJsonObject)
    .filter(({ deleted }) => parseFlag(deleted) !== true);

/** Exports differ in whether the first day has index 0 or 1. Returns null when the file proves neither. */
const inferFirstDayIndex = (periods: Period[]): number | null => {
  if (periods.some(({ intensities }) => '0' in intensities)) return 0;
  return periods.some(({ dates, intensities }) => dates.length > 1 && String(dates.length) in intensities)
    ? 1
    : null;
};

const addPeriods = (cycles: JsonObject[], builder: HistoryBuilder): void => {
  const periods = cycles.map((cycle) => ({
    dates: builder.listRangeDates(cycle.period_start_date, cycle.period_end_date),
    intensities: readEmbeddedObject(cycle.period_intensity, builder),
    isPregnancy: parseFlag(cycle.pregnant) === true,
  }));
  const firstDayIndex = inferFirstDayIndex(periods);
  for (const { dates, intensities, isPregnancy } of periods) {
    for (const [offset, date] of dates.entries()) {
      const day = builder.openDay(date);
      const intensity = firstDayIndex === null ? undefined : intensities[firstDayIndex + offset];
      day?.addFlow(FLOW_BY_INTENSITY.get(toText(intensity)) ?? 'unspecified');
      if (isPregnancy && offset === 0) day?.excludeCycle();
    }
  }
};

const addEvent = (day: DayRecorder, { category, subcategory }: JsonObject, properties: JsonObject): void => {
  const categoryKey = toKey(category);
  if (categoryKey === 'temperature' && toKey(subcategory) === 'basal') day.addTemperature(properties.value);
  else if (categoryKey === 'ovulationtest' && findOvulationTest(subcategory))
    day.addOvulationTest(subcategory);
  else if (categoryKey === 'fluid' && toKey(subcategory) === 'bloody') day.addFlow('spotting');
  else if (categoryKey === 'fluid') day.addMucus(subcategory);
  else if (categoryKey === 'symptom') day.addBodySign(subcategory);
  else if (categoryKey === 'mood') day.addMood(subcategory);
  else if (categoryKey === 'sex') day.addSexOption(subcategory);
  else day.skip('unsupported', humanizeIdentifier(toText(category)));
};

export const isFloExport = (json: unknown): json is JsonObject =>
  isJsonObject(json) && (isJsonObject(json.operationalData) || isJsonObject(json.pointEventsManualData));

export const parseFloExport = (json: JsonObject, options: ParseOptions): ImportedHistory => {
  const builder = createHistoryBuilder('flo', options);
  const data = toJsonObject(json.operationalData);
  addPeriods(listLiveRecords(data.cycles), builder);

  const events = [data, toJsonObject(json.pointEventsManualData)].flatMap((container) =>
    listLiveRecords(container.point_events_manual_v2),
  );
  for (const event of [...events, ...listLiveRecords(data.repeatable_child_point_events)]) {
    const day = builder.openDay(toText(event.local_date) || event.date);
    if (day) addEvent(day, event, readEmbeddedObject(event.properties, builder));
  }
  for (const note of listLiveRecords(data.notes)) builder.openDay(note.date)?.addNote(note.text);
  return builder.build();
};
