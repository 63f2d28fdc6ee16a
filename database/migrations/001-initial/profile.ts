export const PROFILE_SCHEMA = `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  pronouns TEXT NOT NULL,
  bleeding_term TEXT NOT NULL,
  cycle_features INTEGER NOT NULL CHECK (cycle_features IN (0, 1)),
  life_stage TEXT NOT NULL CHECK (life_stage IN ('cycling', 'tryingToConceive', 'menopause', 'none')),
  estimates_paused INTEGER NOT NULL CHECK (estimates_paused IN (0, 1)),
  is_onboarded INTEGER NOT NULL CHECK (is_onboarded IN (0, 1))
) STRICT;
`;
