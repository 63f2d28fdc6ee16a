export const JOURNAL_SCHEMA = `
CREATE TABLE journal_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  time TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  mood INTEGER CHECK (mood BETWEEN 1 AND 5),
  pain INTEGER CHECK (pain BETWEEN 0 AND 10),
  libido INTEGER CHECK (libido BETWEEN 0 AND 3),
  sex INTEGER CHECK (sex IN (0, 1)),
  basal_temp REAL,
  basal_temp_unit TEXT CHECK (basal_temp_unit IN ('celsius', 'fahrenheit')),
  mucus TEXT CHECK (mucus IN ('dry', 'sticky', 'creamy', 'watery', 'eggWhite')),
  ovulation_test TEXT CHECK (ovulation_test IN ('neg', 'pos', 'peak')),
  note TEXT NOT NULL,
  import_id TEXT,
  CHECK ((basal_temp IS NULL) = (basal_temp_unit IS NULL))
) STRICT;
CREATE INDEX journal_entries_by_date ON journal_entries (date, time, created_at);
CREATE INDEX journal_entries_by_import ON journal_entries (import_id) WHERE import_id IS NOT NULL;
CREATE INDEX journal_entries_with_test ON journal_entries (date) WHERE ovulation_test IS NOT NULL;

CREATE TABLE journal_labels (
  entry_id TEXT NOT NULL REFERENCES journal_entries (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('tag', 'bodySign')),
  name TEXT NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (entry_id, kind, name)
) STRICT;
CREATE INDEX journal_labels_by_name ON journal_labels (kind, name);

CREATE TABLE hot_flashes (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  time TEXT NOT NULL
) STRICT;
CREATE INDEX hot_flashes_by_date ON hot_flashes (date, time);

CREATE TABLE journal_reminder (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  time TEXT NOT NULL
) STRICT;

CREATE TABLE cycle_days (
  date TEXT PRIMARY KEY,
  bleeding TEXT NOT NULL CHECK (bleeding IN ('spotting', 'light', 'medium', 'heavy')),
  is_menstrual INTEGER NOT NULL CHECK (is_menstrual IN (0, 1)),
  import_id TEXT
) STRICT;
CREATE INDEX cycle_days_by_import ON cycle_days (import_id) WHERE import_id IS NOT NULL;

CREATE TABLE cycle_start_overrides (
  date TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('forced', 'removed'))
) STRICT;

CREATE TABLE cycle_reviews (
  start_date TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('kept', 'excluded')),
  import_id TEXT
) STRICT;
`;
