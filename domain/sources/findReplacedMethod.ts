import type { SourceSummary } from '../../types/dose';
import type { Source } from '../../types/source';

const hasRemindersAhead = ({ status, pause, startDate }: SourceSummary): boolean =>
  pause?.kind !== 'stop' && (status === 'active' || startDate !== null);

/** Another contraceptive that still has reminders, if the source `addedSourceId` is a contraceptive too. */
export const findReplacedMethod = (summaries: SourceSummary[], addedSourceId: string): Source | null => {
  const methods = summaries.filter(({ source }) => source.purpose === 'contraception');
  if (!methods.some(({ source }) => source.id === addedSourceId)) return null;
  return (
    methods.find((method) => method.source.id !== addedSourceId && hasRemindersAhead(method))?.source ?? null
  );
};
