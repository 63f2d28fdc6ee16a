import type { PhaseIssue } from '../../types/schedule';

export type SourceErrorCode =
  | 'notFound'
  | 'invalidPhases'
  | 'invalidDetails'
  | 'invalidDate'
  | 'restartBeforeStart'
  | 'removalAfterRestart'
  | 'notPaused'
  | 'noPack'
  | 'dueDateNotAfterChange';

/** A refused operation on a source. Nothing was written. */
export class SourceError extends Error {
  override name = 'SourceError';
  readonly code: SourceErrorCode;
  readonly issues: PhaseIssue[];

  constructor(code: SourceErrorCode, detail: string, issues: PhaseIssue[] = []) {
    super(`${code}: ${detail}`);
    this.code = code;
    this.issues = issues;
  }
}

/** For a preview of unfinished input. Rethrows anything but a SourceError. */
export const getEmptyListIfRefused = (error: unknown): never[] => {
  if (error instanceof SourceError) return [];
  throw error;
};
