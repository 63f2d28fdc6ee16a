import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { SourceInput } from '../../types/source';
import { listUpcomingOccurrences } from '../doses/currentOccurrences';
import { createSource } from '../sources/createSource';
import { getEmptyListIfRefused } from '../sources/errors';

/** The next `count` occurrences of a source that is not saved yet. Empty when `input` is invalid. */
export const previewOccurrences = (
  input: SourceInput,
  context: ScheduleContext,
  count: number,
): Occurrence[] => {
  let idCount = 0;
  const createId = () => `preview${(idCount += 1)}`;
  try {
    return listUpcomingOccurrences(createSource(input, context, createId), count, context);
  } catch (error) {
    return getEmptyListIfRefused(error);
  }
};
