import type { StoredFile } from './files';
import type { LocalDate } from './time';

/** An axis-aligned rectangle in the units of its page, measured from the top left corner. */
export type Box = { x: number; y: number; width: number; height: number };

export type TextFragment = { text: string; box: Box };

/** Fragments in reading order: the words of a recognized line, or one text run of a PDF. */
export type TextLine = TextFragment[];

export type TextPage = { width: number; height: number; lines: TextLine[] };

export type RecognizedPage = TextPage & { imageUri: string };

/** All text is as printed. `unit` and `range` are empty when the report has none. */
export type ScannedRow = {
  test: string;
  value: string;
  unit: string;
  range: string;
  pageIndex: number;
  box: Box;
};

export type ReportDate = {
  date: LocalDate | null;
  /** The reading with day and month swapped, when nothing in the report rules it out. */
  alternativeDate: LocalDate | null;
};

export type LabReport = ReportDate & { rows: ScannedRow[] };

export type ScanSource = 'camera' | 'photo' | 'pdf';

export type ScanFailureReason =
  'cameraDenied' | 'tooLarge' | 'tooManyPages' | 'passwordProtected' | 'unreadable' | 'noRows';

export type ScanResult =
  | { status: 'recognized'; report: LabReport; pages: RecognizedPage[] }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: ScanFailureReason };

export type ScanPhoto = { format: 'photo'; file: StoredFile; width: number; height: number };

export type ScanDocument = ScanPhoto | { format: 'pdf'; file: StoredFile };

export type ScanProgress = { pageNumber: number; pageCount: number };

export type RecognitionOptions = {
  signal: AbortSignal;
  onProgress: (progress: ScanProgress) => void;
};
