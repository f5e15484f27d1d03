export const sql = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  parentId TEXT,
  position REAL NOT NULL DEFAULT 0,
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);

-- What the user chose about a source.
CREATE TABLE sources (
  id TEXT PRIMARY KEY,
  feedUrl TEXT NOT NULL,
  aliases TEXT NOT NULL DEFAULT '[]', -- JSON: the feed's earlier addresses
  type TEXT NOT NULL DEFAULT 'rss',
  url TEXT,
  title TEXT,                         -- null follows the feed's own title
  folderId TEXT,
  kind TEXT,                          -- the user's override: person or media
  email TEXT,                         -- typed by the user
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);

-- What fetching it has shown. Kept apart so that a refresh is never a change to sync.
CREATE TABLE source_status (
  id TEXT PRIMARY KEY,
  type TEXT,
  url TEXT,
  title TEXT,
  description TEXT,
  language TEXT,
  avatarUrl TEXT,
  kind TEXT,
  author TEXT,
  email TEXT,
  blogrollUrl TEXT,
  etag TEXT,
  lastModified TEXT,
  bodyHash TEXT,
  ttlMinutes INTEGER,
  lastFetched INTEGER,
  lastItemAt INTEGER,
  freshUntil INTEGER,
  retryAt INTEGER,
  failCount INTEGER NOT NULL DEFAULT 0,
  failure TEXT
);

CREATE VIEW source_details AS
SELECT s.id, s.feedUrl, s.aliases, s.folderId, s.deleted,
  COALESCE(t.type, s.type) AS type,
  COALESCE(t.url, s.url) AS url,
  COALESCE(s.title, t.title, s.feedUrl) AS title,
  COALESCE(s.kind, t.kind, 'media') AS kind,
  COALESCE(s.email, t.email) AS email,
  s.kind AS chosenKind, s.email AS typedEmail,
  t.description, t.language, t.avatarUrl, t.author, t.blogrollUrl, t.etag, t.lastModified, t.bodyHash,
  t.ttlMinutes, t.lastFetched, t.lastItemAt, t.freshUntil, t.retryAt,
  COALESCE(t.failCount, 0) AS failCount, t.failure
FROM sources s LEFT JOIN source_status t ON t.id = s.id;

CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;

export const tables = { folders: 'sync', sources: 'sync', source_status: 'backup', device_state: 'cache' };
