export const sql = `
-- The files of the sync folder that this device has read or written.
CREATE TABLE sync_files (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  device TEXT,                        -- null for a file that is not ours at all
  deviceName TEXT,
  writtenAt INTEGER,
  own INTEGER NOT NULL DEFAULT 0,
  records INTEGER NOT NULL DEFAULT 0,
  isFull INTEGER NOT NULL DEFAULT 0,
  checked INTEGER NOT NULL DEFAULT 0  -- it has been read back whole
);

-- For each synced record, the file that holds its latest version, or why none does (see syncLedger.js).
CREATE TABLE sync_ledger (
  tableName TEXT NOT NULL,
  id TEXT NOT NULL,
  holder INTEGER NOT NULL,
  PRIMARY KEY (tableName, id)
) WITHOUT ROWID;
CREATE INDEX sync_ledger_by_holder ON sync_ledger (holder);

-- Has a row only inside a transaction that stores another device's changes.
CREATE TABLE sync_receiving (flag INTEGER);

CREATE TABLE contacts (
  host TEXT NOT NULL,
  purpose TEXT NOT NULL,
  lastAt INTEGER NOT NULL,
  PRIMARY KEY (host, purpose)
) WITHOUT ROWID;
`;

export const tables = {
  sync_files: 'cache',
  sync_ledger: 'cache',
  sync_receiving: 'cache',
  contacts: 'cache',
};
