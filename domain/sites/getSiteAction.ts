import type { Occurrence, SourceSummary } from '../../types/dose';
import { usesSite } from './siteKind';

export type SiteAction = { kind: 'complete' | 'update'; occurrence: Occurrence } | { kind: 'recordEarly' };

/** Decides which dose "Use" on the body map applies to. Null when the source has none to apply it to. */
export const getSiteAction = (
  { source, nextChange }: SourceSummary,
  upNext: Occurrence[],
): SiteAction | null => {
  const occurrences = upNext.filter(
    (occurrence) => occurrence.sourceId === source.id && usesSite(source, occurrence),
  );
  const completed = occurrences.filter(({ status }) => status === 'done').at(-1);
  const due = occurrences.find(({ status }) => status === 'due');

  if (completed && (!completed.event?.site || !due)) return { kind: 'update', occurrence: completed };
  if (due) return { kind: 'complete', occurrence: due };
  return nextChange && usesSite(source, nextChange) ? { kind: 'recordEarly' } : null;
};
