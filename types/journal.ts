import type { CycleDay } from './cycle';
import type { TemperatureUnit } from './preferences';
import type { Instant, LocalDate, LocalTime } from './time';

export type Mucus = 'dry' | 'sticky' | 'creamy' | 'watery' | 'eggWhite';

export type OvulationTest = 'neg' | 'pos' | 'peak';

/** The value is in the unit in which it was typed. */
export type Temperature = { value: number; unit: TemperatureUnit };

/** Null means not recorded. A pain or libido of 0 is a recorded value. */
export type JournalValues = {
  /** 1 (awful) to 5 (great). */
  mood: number | null;
  /** 0 to 10. */
  pain: number | null;
  /** 0 (none) to 3 (high). */
  libido: number | null;
  sex: boolean | null;
  /** Keys of `BODY_SIGNS`, or the user's own text. `getBodySignLabel` returns the display text of both. */
  bodySigns: string[];
  basalTemp: Temperature | null;
  mucus: Mucus | null;
  ovulationTest: OvulationTest | null;
  tags: string[];
  note: string;
};

/** The date and time are those of the device's clock when logged, so travel never moves them. */
export type JournalEntryInput = JournalValues & { date: LocalDate; time: LocalTime };

export type JournalEntry = JournalEntryInput & {
  id: string;
  /** Orders entries of the same minute. */
  createdAt: Instant;
  /** Null for an entry that the user wrote or edited. */
  importId: string | null;
};

export type JournalLabelKind = 'tag' | 'bodySign';

export type HotFlash = { id: string; date: LocalDate; time: LocalTime };

export type JournalFilter = { query: string; tag: string | null };

/** One word of a search. An entry matches when its note contains `text` or it has one of `labelNames`. */
export type JournalSearchTerm = { text: string; labelNames: string[] };

export type JournalDay = {
  date: LocalDate;
  cycleDay: CycleDay | null;
  /** Newest first. */
  entries: JournalEntry[];
  hotFlashCount: number;
};

/** `nextCursor` is the `beforeDate` of the following page, or null on the last page. */
export type JournalPage = { days: JournalDay[]; nextCursor: LocalDate | null };
