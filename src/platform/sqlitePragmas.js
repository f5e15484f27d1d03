// None of these writes to a database that exists, so it still opens when storage is full.
export const CONNECTION_PRAGMAS = [
  // Only a new, empty file takes this.
  'page_size = 8192',
  // With a write-ahead log, NORMAL survives a killed app whole, and a power cut costs only the last commits.
  'journal_mode = WAL',
  'synchronous = NORMAL',
  // The log is emptied in a lull (see src/db/database.js). This caps it, at 96 MB, for writing that has none.
  'wal_autocheckpoint = 12000',
  'journal_size_limit = 8388608',
  'cache_size = -16384',
  'temp_store = MEMORY',
]
  .map((pragma) => `PRAGMA ${pragma}`)
  .join('; ');
