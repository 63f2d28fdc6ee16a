export const CARE_SCHEMA = `
CREATE TABLE appointments (
  id TEXT PRIMARY KEY,
  at TEXT NOT NULL,
  label TEXT NOT NULL,
  discussed TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX appointments_by_time ON appointments (at, id);

CREATE TABLE questions (
  id TEXT PRIMARY KEY,
  appointment_id TEXT REFERENCES appointments (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  text TEXT NOT NULL,
  is_asked INTEGER NOT NULL CHECK (is_asked IN (0, 1))
) STRICT;
CREATE INDEX questions_by_appointment ON questions (appointment_id, sort_index);

CREATE TABLE checkups (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL
    CHECK (type IN ('cervical', 'breast', 'prostate', 'skin', 'bowel', 'vaccination', 'sti', 'other')),
  name TEXT NOT NULL COLLATE NOCASE,
  date TEXT,
  result TEXT NOT NULL,
  next_date TEXT,
  appointment_id TEXT REFERENCES appointments (id) ON DELETE SET NULL,
  saved_at TEXT NOT NULL,
  CHECK (date IS NOT NULL OR next_date IS NOT NULL)
) STRICT;
CREATE INDEX checkups_by_series ON checkups (type, name, date);
CREATE INDEX checkups_by_next_date ON checkups (next_date);

CREATE TABLE lab_reports (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  draw_time TEXT,
  time_zone TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('manual', 'scan'))
) STRICT;
CREATE INDEX lab_reports_by_date ON lab_reports (date, draw_time, id);

CREATE TABLE lab_results (
  id TEXT PRIMARY KEY,
  report_id TEXT NOT NULL REFERENCES lab_reports (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  test TEXT NOT NULL COLLATE NOCASE,
  value TEXT NOT NULL,
  unit TEXT NOT NULL,
  reference_range TEXT NOT NULL
) STRICT;
CREATE INDEX lab_results_by_report ON lab_results (report_id, sort_index);
CREATE INDEX lab_results_by_test ON lab_results (test);
`;
