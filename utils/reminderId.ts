import type { Instant } from '../types/time';
import { parseOccurrenceId } from './occurrenceId';

/**
 * A reminder id is `datasetId_subjectId_fireAt_contentHash`, and no part contains an underscore.
 * `subjectId` is the payload's id, or empty. Native code reads the first two parts to queue an action
 * and to cancel the other reminders of the same occurrence.
 */
export type ReminderIdParts = { datasetId: string; subjectId: string; fireAt: Instant; contentHash: string };

export const formatReminderId = ({ datasetId, subjectId, fireAt, contentHash }: ReminderIdParts): string =>
  `${datasetId}_${subjectId}_${fireAt}_${contentHash}`;

export const parseReminderId = (reminderId: string): ReminderIdParts => {
  const [datasetId = '', subjectId = '', fireAt = '', contentHash = ''] = reminderId.split('_');
  return { datasetId, subjectId, fireAt: Number(fireAt), contentHash };
};

export const isReminderOfSource = (reminderId: string, sourceId: string): boolean =>
  parseOccurrenceId(parseReminderId(reminderId).subjectId).sourceId === sourceId;
