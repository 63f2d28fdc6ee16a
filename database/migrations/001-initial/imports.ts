export const IMPORTS_SCHEMA = `
CREATE TABLE imports (
  id TEXT PRIMARY KEY,
  source TEXT NOT NULL CHECK (source IN ('clue', 'flo', 'appleHealth', 'drip', 'spreadsheet')),
  imported_at INTEGER NOT NULL
) STRICT;
`;
