import type { SourceSummary } from '../../types/dose';

const GROUP_IDS = [
  'contraception',
  'therapy',
  'postOp',
  'prevention',
  'medication',
  'paused',
  'ended',
] as const;

type GroupId = (typeof GROUP_IDS)[number];

/** A flexible break is part of using a method, so the method stays under its purpose. */
const getGroupId = ({ source, status, pause }: SourceSummary): GroupId => {
  if (status === 'stopped' || status === 'finished') return 'ended';
  return status === 'paused' && pause?.kind !== 'break' ? 'paused' : source.purpose;
};

/** The non-empty sections of the Routine tab, in display order. */
export const groupSummaries = (summaries: readonly SourceSummary[]) =>
  GROUP_IDS.map((id) => ({
    id,
    summaries: summaries.filter((summary) => getGroupId(summary) === id),
  })).filter((group) => group.summaries.length > 0);
