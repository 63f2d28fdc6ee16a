import fc from 'fast-check';
import { MEDICATION_NAMES } from '../../constants/medicationNames';
import { PRESET_GROUPS, PRESETS, type PresetId } from '../../constants/presets';
import { buildCalendarEntry } from '../../domain/presets/buildCalendarEntry';
import { buildSourceInput, buildSourceUpdate } from '../../domain/presets/buildSource';
import { findPreset } from '../../domain/presets/formSetup';
import { createFormValues } from '../../domain/presets/formValues';
import {
  applyPhaseChanges,
  createNextPhaseValues,
  createPhaseValues,
} from '../../domain/presets/phaseValues';
import { searchMedicationNames } from '../../domain/presets/searchMedicationNames';
import { summarizeSource } from '../../domain/doses/summarizeSource';
import { createScheduleContext } from '../../domain/schedule/context';
import { listOccurrences } from '../../domain/schedule/listOccurrences';
import { previewOccurrences } from '../../domain/schedule/previewOccurrences';
import { applySourceUpdate } from '../../domain/sources/applySourceUpdate';
import { createSource } from '../../domain/sources/createSource';
import type { PhaseValues } from '../../types/sourceForm';
import { addLocalDays } from '../../utils/localDate';
import { toInstant } from '../../utils/timeZone';

const TIME_ZONE = 'Europe/Berlin';
const TODAY = '2027-03-31';

const createContext = (date: string) =>
  createScheduleContext(toInstant(`${date}T07:00`, TIME_ZONE), TIME_ZONE);

let idCount = 0;
const createId = () => `id${++idCount}`;

const buildInput = (presetId: PresetId, changes: Partial<PhaseValues> = {}) => {
  const setup = { preset: PRESETS[presetId], context: createContext(TODAY), edit: null };
  const values = createFormValues(setup);
  return buildSourceInput({ ...values, phases: [{ ...values.phases[0], ...changes }] }, setup);
};

const listPreview = (presetId: PresetId, changes: Partial<PhaseValues>, count: number) =>
  previewOccurrences(buildInput(presetId, changes), createContext(TODAY), count).map(
    ({ dueDate, action }) => `${dueDate.slice(5)} ${action}`,
  );

test.each<[PresetId, Partial<PhaseValues>, string[]]>([
  ['ring', { rhythm: 'break' }, ['03-31 apply', '04-21 remove', '04-28 apply']],
  ['ring', { rhythm: 'continuous' }, ['03-31 replace', '04-21 replace', '05-12 replace']],
  [
    'patch',
    { rhythm: 'break' },
    ['03-31 apply', '04-07 replace', '04-14 replace', '04-21 remove', '04-28 apply'],
  ],
  ['patch', { rhythm: 'continuous' }, ['03-31 replace', '04-07 replace']],
  ['injection', {}, ['03-31 dose', '06-23 dose']],
  ['testosteroneDepot', { firstIntervalCount: 6 }, ['03-31 dose', '05-12 dose', '07-21 dose']],
  ['prepEveryTwoMonths', {}, ['03-31 dose', '04-30 dose', '06-30 dose', '08-31 dose']],
  ['prepEverySixMonths', {}, ['03-31 dose', '09-29 dose']],
])('the %s preset with %j gives its dates', (presetId, changes, expected) => {
  expect(listPreview(presetId, changes, expected.length)).toEqual(expected);
});

test('a 24+4 pack with placebo pills has them on days 25 to 28', () => {
  const changes = { rhythm: 'break', activeDays: 24, breakDays: 4, hasPlacebo: true } as const;

  const actions = listPreview('pill', changes, 29).map((text) => text.slice(6));

  expect(actions).toEqual([...Array(24).fill('dose'), ...Array(4).fill('placebo'), 'dose']);
});

test.each(['extended', 'continuous'] as const)('a pill in %s use has no break day', (rhythm) => {
  expect(buildInput('pill', { rhythm }).phases[0].schedule).not.toHaveProperty('breakStartDay');
});

test('every preset is offered under exactly one purpose', () => {
  expect(PRESET_GROUPS.flatMap(({ presetIds }) => presetIds).sort()).toEqual(Object.keys(PRESETS).sort());
});

test('saving an edit form untouched changes no occurrence, for any preset, rhythm and section', () => {
  const regimens = Object.entries(PRESETS).flatMap(([presetId, { rhythms }]) =>
    rhythms.map((rhythm) => ({ presetId: presetId as PresetId, rhythm })),
  );
  const property = fc.property(
    fc.constantFrom(...regimens),
    fc.record({
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6] as const as number[], { minLength: 1 }),
      intervalCount: fc.integer({ min: 1, max: 15 }),
      intervalAnchor: fc.constantFrom('dueDate', 'completionDate'),
      hasPlacebo: fc.boolean(),
      times: fc.constantFrom(['07:00', '19:00'], ['23:30', '06:00', '12:00']),
    }),
    fc.integer({ min: 0, max: 27 }),
    fc.constantFrom('change', 'correction', 'phases'),
    ({ presetId, rhythm }, changes, elapsedDays, editKind) => {
      const anchorDate = rhythm === 'once' ? '2027-06-01' : null;
      const input = buildInput(presetId, { ...changes, rhythm, anchorDate } as Partial<PhaseValues>);
      const history = createSource(input, createContext(TODAY), createId);
      const context = createContext(addLocalDays(TODAY, elapsedDays));
      const summary = summarizeSource(history, null, context);
      const edit = { summary, section: editKind === 'phases' ? 'phases' : 'schedule' } as const;
      const setup = { preset: findPreset(history.source), context, edit };
      const values = { ...createFormValues(setup), isCorrection: editKind === 'correction' };

      const source = applySourceUpdate(history, buildSourceUpdate(values, setup, edit), context, createId);

      const listSlots = (listedSource: typeof source) =>
        listOccurrences(
          { ...history, source: listedSource },
          { startDate: TODAY, endDate: '2027-06-15' },
          context,
        ).map(({ dueAt, action }) => [dueAt, action]);
      expect(listSlots(source)).toEqual(listSlots(history.source));
    },
  );
  fc.assert(property, { numRuns: 150 });
});

describe('a phase added after a weekly injection', () => {
  const first = {
    ...createPhaseValues(PRESETS.testosteroneInjection, `${TODAY}T07:00`),
    rhythm: 'interval',
  } as const;
  const next = createNextPhaseValues(first, TODAY);

  test('keeps counting from the same date when only the dose changes', () => {
    expect(applyPhaseChanges(next, { dose: '60 mg' }).anchorDate).toBe(TODAY);
  });

  test('counts from its own start when the interval changes', () => {
    expect(applyPhaseChanges(next, { intervalCount: 2 }).anchorDate).toBeNull();
  });
});

test('the name lookup lists names that start with the query first', () => {
  expect(searchMedicationNames(' prog', 'en')).toEqual(['Progesterone', 'Medroxyprogesterone']);
});

test('every suggested name is in the bundled list', () => {
  const suggestedNames = Object.values(PRESETS).flatMap((preset) => preset.suggestedNames ?? []);

  expect(MEDICATION_NAMES).toEqual(expect.arrayContaining(suggestedNames));
});

test('a calendar entry escapes the separators in its title', () => {
  const entry = buildCalendarEntry({
    uid: 'a',
    createdAt: 0,
    date: '2031-12-31',
    title: 'One, two; three\n',
  });

  expect(entry).toContain(
    'DTSTAMP:19700101T000000Z\r\nDTSTART;VALUE=DATE:20311231\r\nDTEND;VALUE=DATE:20320101',
  );
  expect(entry).toContain('SUMMARY:One\\, two\\; three\\n\r\n');
});
