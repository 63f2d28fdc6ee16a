import type { SkipExample } from '../../types/imports';

const TECHNICAL_MESSAGES = {
  notRecognized: 'file format not recognized',
  empty: 'file is empty',
  tooLarge: 'file or its unpacked contents exceed 50 MB',
  notUtf8: 'text is not valid UTF-8; save the file as UTF-8',
  workbook: 'file is a workbook; save the sheet as CSV',
  damaged: 'file is truncated or malformed',
  unclosedQuote: 'CSV has a misplaced quotation mark',
  duplicateColumn: 'CSV has two columns for one field',
  unsupportedArchive: 'archive format, compression or encryption is unsupported; unpack it first',
  backup: 'file is an encrypted Rondel backup',
  newerVersion: 'export has a newer schemaVersion than this app',
  passwordRequired: 'zip is encrypted and needs a password',
  wrongPassword: 'password does not decrypt the zip',
  dateOrderRequired: 'day and month are ambiguous and need a date order',
  cancelled: 'import was cancelled',
};

export type ImportErrorReason = keyof typeof TECHNICAL_MESSAGES;

/** `example` is text of the file, so it is shown to the user and kept out of the message. */
export class ImportError extends Error {
  readonly reason: ImportErrorReason;
  readonly example?: SkipExample;

  constructor(
    reason: ImportErrorReason,
    { example, cause }: { example?: SkipExample; cause?: unknown } = {},
  ) {
    super(`reason=${reason}: ${TECHNICAL_MESSAGES[reason]}`, { cause });
    this.name = `ImportError.${reason}`;
    this.reason = reason;
    this.example = example;
  }
}
