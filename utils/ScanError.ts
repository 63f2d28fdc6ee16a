import type { ScanFailureReason } from '../types/scan';

export class ScanError extends Error {
  override name = 'ScanError';

  constructor(
    readonly reason: ScanFailureReason,
    details: string,
  ) {
    super(`Scan failed: reason=${reason}, ${details}`);
  }
}

export const getScanFailureReason = (error: unknown): ScanFailureReason =>
  error instanceof ScanError ? error.reason : 'unreadable';
