import type { BackupErrorReason } from '../../types/backup';

/** `reason` selects the message that the user reads. `details` must hold no secret and no health data. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, details: string, cause?: unknown) {
    super(`reason=${reason}, ${details}`, { cause });
    // The log keeps only an error's name.
    this.name = `BackupError.${reason}`;
    this.reason = reason;
  }
}
