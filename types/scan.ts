import type { LabRow } from './care';
import type { StoredFile } from './files';
import type { LocalDate } from './time';

/** An axis-aligned rectangle in the units of its page, measured from the top left corner. */
export type Box = { x: number; y: number; width: number; height: number };

export type TextFragment = { text: string; box: Box };

/** Fragments in reading order: the words of a recognized line, or one text run of a PDF. */
export type TextLine = TextFragment[];

export type TextPage = { width: number; height: number; lines: TextLine[] };

export type RecognizedPage = TextPage & { imageUri: string };

export type RowLocation = { pageIndex: number; box: Box };

export type ScannedRow = LabRow & RowLocation;

export type ReportDate = {
  date: LocalDate | null;
  /** The reading with day and month swapped, when nothing in the report rules it out. */
  alternativeDate: LocalDate | null;
};

export type ScannedReport = ReportDate & { rows: ScannedRow[] };

export type ScanSource = 'camera' | 'photo' | 'pdf';

export type ScanFailureReason =
  'cameraDenied' | 'tooLarge' | 'tooManyPages' | 'passwordProtected' | 'unreadable' | 'noRows';

export type ReportDraft = {
  /** None when the report shows no usable date, and two when its day and month could be swapped. */
  dates: LocalDate[];
  rows: ScannedRow[];
};

/** `drafts` has one item for each visit in the file, and is never empty. */
export type RecognizedScan = { status: 'recognized'; drafts: ReportDraft[]; pages: RecognizedPage[] };

export type ScanResult =
  RecognizedScan | { status: 'cancelled' } | { status: 'failed'; reason: ScanFailureReason };

export type ScanPhoto = { format: 'photo'; file: StoredFile; width: number; height: number };

export type ScanDocument = ScanPhoto | { format: 'pdf'; file: StoredFile };

export type ScanProgress = { pageNumber: number; pageCount: number };

export type RecognitionOptions = {
  signal: AbortSignal;
  onProgress: (progress: ScanProgress) => void;
};
