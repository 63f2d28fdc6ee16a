import type {
  CyclicSchedule,
  DoseAction,
  IntervalSchedule,
  PhaseInput,
  Schedule,
} from '../../types/schedule';
import type { SourceInput } from '../../types/source';

export const createStep = (
  firstDayNumber: number,
  lastDayNumber: number,
  time: string,
  action: DoseAction = 'dose',
) => ({
  id: '',
  firstDayNumber,
  lastDayNumber,
  time,
  action,
});

export const createPhase = (
  startDate: string,
  schedule: Schedule,
  fields: Partial<PhaseInput> = {},
): PhaseInput => ({
  startsAt: `${startDate}T00:00`,
  endsAt: null,
  dose: '',
  schedule,
  ...fields,
});

export const createCycle = (
  anchorDate: string,
  lengthDays: number,
  steps: CyclicSchedule['steps'],
  breakStartDay?: number,
): CyclicSchedule => ({ kind: 'cyclic', anchorDate, lengthDays, steps, breakStartDay });

export const createDailySchedule = (anchorDate: string, times: string[], action: DoseAction = 'dose') =>
  createCycle(
    anchorDate,
    1,
    times.map((time) => createStep(1, 1, time, action)),
  );

export const createInterval = (
  firstDueDate: string,
  intervals: number[],
  fields: Partial<IntervalSchedule> = {},
): IntervalSchedule => ({
  kind: 'interval',
  firstDueDate,
  intervals,
  time: '09:00',
  unit: 'day',
  anchor: 'dueDate',
  ...fields,
});

export const createPackSchedule = (startDate: string, time = '21:00') =>
  createCycle(startDate, 28, [createStep(1, 21, time)], 22);

export const createPill = (
  startDate: string,
  schedule: Schedule = createPackSchedule(startDate),
): SourceInput => ({
  type: 'pill',
  purpose: 'contraception',
  form: 'tablet',
  phases: [createPhase(startDate, schedule)],
});

export const createContinuousPill = (startDate: string, time = '21:00') =>
  createPill(startDate, createCycle(startDate, 28, [createStep(1, 28, time)]));

export const createRing = (startDate: string, time = '20:00'): SourceInput => ({
  type: 'ring',
  purpose: 'contraception',
  form: 'ring',
  phases: [
    createPhase(
      startDate,
      createCycle(startDate, 28, [createStep(1, 1, time, 'apply'), createStep(22, 22, time, 'remove')], 22),
    ),
  ],
});

export const createPatch = (startDate: string, time = '20:00'): SourceInput => {
  const steps = [
    createStep(1, 1, time, 'apply'),
    createStep(8, 8, time, 'replace'),
    createStep(15, 15, time, 'replace'),
    createStep(22, 22, time, 'remove'),
  ];
  return {
    type: 'patch',
    purpose: 'contraception',
    form: 'patch',
    phases: [createPhase(startDate, createCycle(startDate, 28, steps, 22))],
  };
};

export const createInjection = (lastDoneDate: string): SourceInput => ({
  type: 'injection3m',
  purpose: 'contraception',
  form: 'injection',
  lastDoneDate,
  phases: [createPhase(lastDoneDate, createInterval(lastDoneDate, [84], { anchor: 'completionDate' }))],
});

export const createIud = (insertionDate: string, dueDate: string): SourceInput => ({
  type: 'iud',
  purpose: 'contraception',
  form: 'iud',
  lastDoneDate: insertionDate,
  phases: [createPhase(insertionDate, { kind: 'once', dueDate, time: '09:00' })],
});

export const createMedication = (startDate: string, times = ['08:00'], dose = ''): SourceInput => ({
  type: 'medication',
  purpose: 'medication',
  form: 'tablet',
  name: 'Sertraline',
  phases: [createPhase(startDate, createDailySchedule(startDate, times), { dose })],
});

export const createTestosterone = (schedule: IntervalSchedule): SourceInput => ({
  type: 'testosterone',
  purpose: 'therapy',
  form: 'injection',
  phases: [createPhase(schedule.firstDueDate, schedule)],
});

export const createOnDemand = (startDate: string, additionalDoseCount: number): SourceInput => ({
  type: additionalDoseCount === 0 ? 'doxypep' : 'prep',
  purpose: 'prevention',
  form: 'tablet',
  phases: [createPhase(startDate, { kind: 'onDemand', additionalDoseCount })],
});

export const createPep = (startsAt: string, endsAt: string, times: string[]): SourceInput => ({
  type: 'pep',
  purpose: 'prevention',
  form: 'tablet',
  phases: [{ startsAt, endsAt, dose: '', schedule: createDailySchedule(startsAt.slice(0, 10), times) }],
});

export const createReminderSettings = (fields: Partial<SourceInput['reminders']> = {}) => ({
  isEnabled: true,
  label: '',
  repeatAfterMinutes: null,
  noticeDays: [],
  ...fields,
});
