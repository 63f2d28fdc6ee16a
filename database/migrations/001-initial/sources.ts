export const SOURCES_SCHEMA = `
CREATE TABLE dataset (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  dataset_id TEXT NOT NULL
) STRICT;
INSERT INTO dataset VALUES (1, lower(hex(randomblob(12))));

CREATE TABLE reminder_settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  text_id TEXT NOT NULL,
  has_sound INTEGER NOT NULL,
  snooze_minutes INTEGER NOT NULL,
  time_zone TEXT,
  declined_time_zone TEXT
) STRICT;

CREATE TABLE sources (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  purpose TEXT NOT NULL,
  form TEXT NOT NULL,
  regimen TEXT NOT NULL,
  name TEXT NOT NULL,
  rx_code TEXT,
  reminders TEXT NOT NULL CHECK (json_valid(reminders)),
  enabled_site_ids TEXT NOT NULL CHECK (json_valid(enabled_site_ids)),
  supply TEXT NOT NULL CHECK (json_valid(supply)),
  supply_low_since INTEGER,
  surgery_date TEXT,
  tracked_from_date TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE phases (
  id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
  starts_at TEXT NOT NULL,
  ends_at TEXT CHECK (ends_at > starts_at),
  dose TEXT NOT NULL,
  schedule TEXT NOT NULL CHECK (json_valid(schedule)),
  origin TEXT NOT NULL CHECK (origin IN ('planned', 'edit', 'restart')),
  occurrence_id TEXT
) STRICT;
CREATE INDEX phases_by_source ON phases (source_id, starts_at);

CREATE TABLE pauses (
  id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
  starts_at TEXT NOT NULL,
  ends_at TEXT CHECK (ends_at > starts_at),
  kind TEXT NOT NULL CHECK (kind IN ('pause', 'break', 'stop')),
  starts_new_pack INTEGER NOT NULL,
  removal_date TEXT,
  occurrence_id TEXT
) STRICT;
CREATE INDEX pauses_by_source ON pauses (source_id, starts_at);

CREATE TABLE dose_courses (
  id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
  remind_at INTEGER,
  started_at INTEGER,
  additional_dose_count INTEGER NOT NULL
) STRICT;
CREATE INDEX dose_courses_by_start ON dose_courses (source_id, started_at, remind_at);

CREATE TABLE dose_events (
  id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
  step_id TEXT NOT NULL,
  due_date TEXT NOT NULL,
  due_time TEXT NOT NULL,
  due_at INTEGER NOT NULL,
  date TEXT NOT NULL,
  action TEXT NOT NULL,
  cadence TEXT NOT NULL CHECK (cadence IN ('daily', 'change', 'onDemand')),
  dose TEXT NOT NULL,
  interval_index INTEGER,
  course_id TEXT,
  status TEXT NOT NULL CHECK (status IN ('done', 'skipped', 'missed')),
  done_at INTEGER CHECK ((done_at IS NOT NULL) = (status = 'done')),
  updated_at INTEGER NOT NULL,
  site TEXT,
  duration_minutes INTEGER,
  note TEXT NOT NULL,
  supply_units REAL NOT NULL,
  is_anchor_confirmed INTEGER NOT NULL
) STRICT;
CREATE INDEX dose_events_by_due_date ON dose_events (source_id, due_date);
CREATE INDEX dose_events_by_source_date ON dose_events (source_id, date, due_at);
CREATE INDEX dose_events_by_done_at ON dose_events (source_id, done_at);
CREATE INDEX dose_events_by_status ON dose_events (source_id, status);
CREATE INDEX dose_events_by_step ON dose_events (source_id, step_id, date) WHERE interval_index IS NOT NULL;
CREATE INDEX dose_events_by_date ON dose_events (date);
CREATE INDEX dose_events_by_site ON dose_events (site, done_at) WHERE site IS NOT NULL;
CREATE INDEX dose_events_by_course ON dose_events (course_id) WHERE course_id IS NOT NULL;

CREATE TABLE dose_reversals (
  occurrence_id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
  reverted_at INTEGER NOT NULL
) STRICT;

CREATE TABLE snoozes (
  occurrence_id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
  fire_at INTEGER NOT NULL
) STRICT;
CREATE INDEX snoozes_by_fire_at ON snoozes (fire_at);

CREATE TABLE stale_done_notices (
  occurrence_id TEXT PRIMARY KEY,
  source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
  due_date TEXT NOT NULL,
  tapped_at INTEGER NOT NULL
) STRICT;

CREATE TABLE applied_actions (
  action_id TEXT PRIMARY KEY,
  applied_at INTEGER NOT NULL
) STRICT;
CREATE INDEX applied_actions_by_time ON applied_actions (applied_at);
`;
