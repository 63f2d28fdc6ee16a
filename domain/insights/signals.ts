import type { JournalDaySummary, Signal } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { groupByKey } from '../../utils/groupByKey';

const MAX_LOW_MOOD = 2;
const MIN_GOOD_MOOD = 4;
export const MIN_NOTABLE_PAIN = 4;

export const listSignals = (
  days: JournalDaySummary[],
  bodySignDays: { date: LocalDate; name: string }[],
): Signal[] => {
  const selectDates = (isMatch: (day: JournalDaySummary) => boolean) =>
    new Set(days.filter(isMatch).map(({ date }) => date));
  const bodySigns = [...groupByKey(bodySignDays, ({ name }) => name)].map(([name, signDays]): Signal => ({
    subject: { kind: 'bodySign', name },
    dates: new Set(signDays.map(({ date }) => date)),
  }));
  return [
    ...bodySigns,
    { subject: { kind: 'pain' }, dates: selectDates(({ maxPain }) => (maxPain ?? 0) >= MIN_NOTABLE_PAIN) },
    {
      subject: { kind: 'lowMood' },
      dates: selectDates(({ minMood }) => minMood !== null && minMood <= MAX_LOW_MOOD),
    },
    {
      subject: { kind: 'goodMood' },
      dates: selectDates(({ maxMood }) => (maxMood ?? 0) >= MIN_GOOD_MOOD),
      // Someone who opens the journal only while bleeding would otherwise seem happiest then.
      baselineDates: selectDates(({ maxMood }) => maxMood !== null),
    },
  ];
};
