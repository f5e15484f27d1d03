const RECORD = 'changedAt INTEGER NOT NULL, deleted INTEGER NOT NULL DEFAULT 0';
// A copy of what names the post, since sync can bring a record to a device that never had its post.
const CITATION = "title TEXT NOT NULL DEFAULT '', url TEXT, sourceTitle TEXT";

export const sql = `
CREATE TABLE highlights (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL,
  text TEXT NOT NULL,
  prefix TEXT NOT NULL DEFAULT '',
  suffix TEXT NOT NULL DEFAULT '',
  place REAL NOT NULL DEFAULT 0, -- from 0 to 1 through the post; orders its highlights
  note TEXT,
  ${CITATION},
  createdAt INTEGER NOT NULL,
  ${RECORD}
);
CREATE INDEX highlights_by_post ON highlights (itemId);

CREATE TABLE post_notes (
  id TEXT PRIMARY KEY, -- the post's id
  text TEXT NOT NULL,
  ${CITATION},
  writtenAt INTEGER NOT NULL,
  ${RECORD}
);

-- Where reading stopped in a post, and listening in its episode.
CREATE TABLE reading_places (
  id TEXT PRIMARY KEY, -- the post's id
  place REAL NOT NULL DEFAULT 0,
  seconds REAL NOT NULL DEFAULT 0,
  duration REAL NOT NULL DEFAULT 0
);

CREATE TABLE full_text_choices (id TEXT PRIMARY KEY, fullText INTEGER NOT NULL, ${RECORD}); -- by source

-- Each device writes rows of its own, so that sync adds their times up and never has to choose between them.
CREATE TABLE reading_days (
  id TEXT PRIMARY KEY, -- date:device
  date TEXT NOT NULL,
  articleSeconds REAL NOT NULL DEFAULT 0,
  bookSeconds REAL NOT NULL DEFAULT 0,
  pages REAL NOT NULL DEFAULT 0,
  ${RECORD}
);
CREATE INDEX reading_days_by_date ON reading_days (date);

CREATE TABLE opened_posts (
  id TEXT PRIMARY KEY, -- date:itemId
  date TEXT NOT NULL,
  itemId TEXT NOT NULL,
  openedAt INTEGER NOT NULL,
  ${CITATION},
  sourceId TEXT,
  sourceKind TEXT,
  author TEXT,
  avatarUrl TEXT,
  imageUrl TEXT,
  excerpt TEXT NOT NULL DEFAULT '',
  ${RECORD}
);
CREATE INDEX opened_posts_by_date ON opened_posts (date);
`;

export const tables = {
  highlights: 'sync',
  post_notes: 'sync',
  full_text_choices: 'sync',
  reading_days: 'sync',
  opened_posts: 'sync',
  reading_places: 'backup',
};

export const keptItems = [
  'SELECT itemId FROM highlights WHERE NOT deleted',
  'SELECT id FROM post_notes WHERE NOT deleted',
];
