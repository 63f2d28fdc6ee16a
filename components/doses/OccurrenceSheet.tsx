import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadOccurrence } from '../../services/doses/readOccurrences';
import type { ScheduleContext } from '../../types/schedule';
import { DoseSheet } from './DoseSheet';

type Props = { occurrenceId: string; context: ScheduleContext; onClose: () => void };

/** A DoseSheet for an occurrence of which only the id is known. It shows nothing if that no longer exists. */
export const OccurrenceSheet = ({ occurrenceId, context, onClose }: Props) => {
  const { data: occurrence, isStale } = useServiceQuery(loadOccurrence, occurrenceId);
  if (!occurrence || isStale) return null;
  return <DoseSheet key={occurrence.id} occurrence={occurrence} context={context} onClose={onClose} />;
};
