import { BLEEDING_LEVELS, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH, MUCUS_TYPES } from '../../constants/journal';
import type { ImportedDay, SkipReason } from '../../types/imports';
import type { JournalEntryInput } from '../../types/journal';
import type { TemperatureUnit } from '../../types/preferences';
import { parseDecimal } from '../../utils/parseDecimal';
import { cleanLabelText } from '../journal/labels';
import { isPlausibleTemperature } from '../journal/temperature';
import { parseTime } from './dates';
import { humanizeIdentifier, toText } from './values';
import { findBodySign, findFlow, findMucus, findOvulationTest, findSexOption } from './vocabulary';

/** Everything that a file says about one date. */
export type DayDraft = { entry: JournalEntryInput; cycleDay: ImportedDay | null; isCycleExcluded: boolean };

type Skip = (reason: SkipReason, text: string) => void;

/** A stated level outranks an assumed one, except spotting, which would hide a cycle start. */
const getFlowRank = ({ bleeding, isLevelAssumed }: ImportedDay): number =>
  isLevelAssumed ? 0.5 : BLEEDING_LEVELS.indexOf(bleeding);

/** Each method takes a value as the file has it, and adds it to `draft` or reports it to `skip`. */
export const createDayRecorder = (draft: DayDraft, skip: Skip) => {
  const { entry } = draft;

  const addLabel = (names: string[], text: string): void => {
    const name = cleanLabelText(text);
    if (name.length > MAX_LABEL_LENGTH) addNote(name);
    else if (name !== '' && !names.includes(name)) names.push(name);
  };

  const addNote = (value: unknown): void => {
    const text = toText(value).replace(/\r\n?/g, '\n');
    if (text === '' || `\n${entry.note}\n`.includes(`\n${text}\n`)) return;
    const note = entry.note === '' ? text : `${entry.note}\n${text}`;
    if (note.length > MAX_NOTE_LENGTH) skip('tooLong', entry.date);
    else entry.note = note;
  };

  return {
    date: entry.date,
    skip,
    addNote,
    addTag: (value: unknown): void => addLabel(entry.tags, toText(value)),
    addMood: (value: unknown): void => addLabel(entry.tags, humanizeIdentifier(toText(value))),
    addBodySign: (value: unknown): void =>
      addLabel(entry.bodySigns, findBodySign(value) ?? humanizeIdentifier(toText(value))),

    /** The heaviest flow of a date is kept. */
    addFlow: (value: unknown, isMenstrual = true): void => {
      const flow = findFlow(value);
      if (flow === undefined) return skip('invalidValue', toText(value) || entry.date);
      if (flow === 'none') return;
      const isLevelAssumed = flow === 'unspecified';
      const day = {
        date: entry.date,
        bleeding: isLevelAssumed ? 'medium' : flow,
        isMenstrual,
        isLevelAssumed,
      } as const;
      if (!draft.cycleDay || getFlowRank(day) > getFlowRank(draft.cycleDay)) draft.cycleDay = day;
    },

    /** The first reading of a date is kept. Without `unit`, the value decides, as the two ranges are disjoint. */
    addTemperature: (value: unknown, unit?: TemperatureUnit, timeText = ''): void => {
      const number = parseDecimal(toText(value).replace(/[°º]?\s?[CF]?$/i, ''));
      if (number === null) return skip('invalidValue', toText(value) || entry.date);
      const roundedValue = Math.round(number * 100) / 100;
      const units: TemperatureUnit[] = unit ? [unit] : ['celsius', 'fahrenheit'];
      const temperature = units.map((unit) => ({ value: roundedValue, unit })).find(isPlausibleTemperature);
      if (!temperature) return skip('implausibleTemperature', toText(value));
      if (entry.basalTemp === null) {
        entry.basalTemp = temperature;
        entry.time = parseTime(timeText) ?? entry.time;
      } else if (entry.basalTemp.value !== temperature.value) skip('secondValue', entry.date);
    },

    /** The most fertile observation of a date is kept. */
    addMucus: (value: unknown): void => {
      const mucus = findMucus(value);
      if (mucus === undefined) return skip('unsupported', humanizeIdentifier(toText(value)));
      if (!entry.mucus || MUCUS_TYPES.indexOf(mucus) > MUCUS_TYPES.indexOf(entry.mucus)) entry.mucus = mucus;
    },

    /** A positive test outranks a negative one of the same date. */
    addOvulationTest: (value: unknown): void => {
      const result = findOvulationTest(value);
      if (result === undefined) return skip('unsupported', humanizeIdentifier(toText(value)));
      if (entry.ovulationTest !== 'pos') entry.ovulationTest = result;
    },

    /** An unknown option never becomes a tag, because the PDF shows tags while it leaves sex out. */
    addSexOption: (value: unknown): void => {
      const option = findSexOption(value);
      if (option === undefined) skip('unsupported', humanizeIdentifier(toText(value)));
      else if (option === 'sex') entry.sex = true;
      else if (option !== 'noSex') entry.libido = option === 'highLibido' ? 3 : 1;
    },
    addSex: (): void => {
      entry.sex = true;
    },
    setLibido: (level: number): void => {
      entry.libido = level;
    },
    /** Excludes the cycle that starts on this date from the estimate. */
    excludeCycle: (): void => {
      draft.isCycleExcluded = true;
    },
  };
};

export type DayRecorder = ReturnType<typeof createDayRecorder>;
