// With a write-ahead log, NORMAL survives a killed app whole, and a power cut costs only the last commits.
export const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL';
