import type { JournalValues } from '../../types/journal';

export const hasJournalContent = (values: JournalValues): boolean =>
  [
    values.mood,
    values.pain,
    values.libido,
    values.sex,
    values.basalTemp,
    values.mucus,
    values.ovulationTest,
  ].some((value) => value !== null) ||
  values.bodySigns.length > 0 ||
  values.tags.length > 0 ||
  values.note.trim() !== '';
