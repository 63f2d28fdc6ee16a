import type { SourceHistory } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source, SourceInput, SourceReminderSettings, SourceType } from '../../types/source';
import { setSupply } from '../doses/supply';
import { applySetup } from './applySetup';
import { buildPhases } from './phaseList';
import { assertValidDetails, assertValidPhases } from './validateSource';

const DEFAULT_NOTICE_DAYS: Partial<Record<SourceType, number[]>> = {
  injection3m: [14],
  implant: [60, 14],
  iud: [60, 14],
};

export const getDefaultReminderSettings = (type: SourceType): SourceReminderSettings => ({
  isEnabled: true,
  label: '',
  repeatAfterMinutes: null,
  noticeDays: DEFAULT_NOTICE_DAYS[type] ?? [],
});

/** Returns the new source with the event of `input.lastDoneDate`. Throws a SourceError when `input` is invalid. */
export const createSource = (
  input: SourceInput,
  context: ScheduleContext,
  createId: () => string,
): SourceHistory => {
  assertValidPhases(input.phases);
  assertValidDetails(input);
  const draft: Source = {
    id: createId(),
    type: input.type,
    purpose: input.purpose,
    form: input.form,
    regimen: input.regimen ?? 'n/a',
    name: input.name?.trim() ?? '',
    rxCode: input.rxCode ?? null,
    reminders: input.reminders ?? getDefaultReminderSettings(input.type),
    enabledSiteIds: input.enabledSiteIds ?? [],
    supply: null,
    supplyLowSince: null,
    surgeryDate: input.surgeryDate ?? null,
    createdAt: context.now,
    trackedFromDate: context.today,
    phases: buildPhases(input.phases, [], createId),
    pauses: [],
  };
  return applySetup(setSupply(draft, input.supply ?? null, context.now), input.lastDoneDate, context);
};
