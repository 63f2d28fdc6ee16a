export type DoseErrorCode =
  | 'notFound'
  | 'futureDate'
  | 'futureTime'
  | 'notRecorded'
  | 'beforePreviousDose'
  | 'noCourse'
  | 'pastTime'
  | 'invalidDuration';

/** A refused operation on a dose. Nothing was written. */
export class DoseError extends Error {
  override name = 'DoseError';
  readonly code: DoseErrorCode;

  constructor(code: DoseErrorCode, detail: string) {
    super(`${code}: ${detail}`);
    this.code = code;
  }
}
