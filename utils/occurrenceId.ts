/** `key` is the due date, or the course id of an on-demand dose. No part contains a dot. */
export type OccurrenceIdParts = { sourceId: string; key: string; stepId: string };

export const formatOccurrenceId = ({ sourceId, key, stepId }: OccurrenceIdParts): string =>
  `${sourceId}.${key}.${stepId}`;

export const parseOccurrenceId = (occurrenceId: string): OccurrenceIdParts => {
  const [sourceId = '', key = '', stepId = ''] = occurrenceId.split('.');
  return { sourceId, key, stepId };
};
