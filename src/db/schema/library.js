const RECORD = 'changedAt INTEGER NOT NULL, deleted INTEGER NOT NULL DEFAULT 0';
const AD = `title TEXT NOT NULL, company TEXT NOT NULL DEFAULT '', url TEXT, excerpt TEXT NOT NULL DEFAULT ''`;

export const sql = `
CREATE INDEX opened_posts_in_time ON opened_posts (date, openedAt) WHERE NOT deleted;

CREATE TABLE books (
  id TEXT PRIMARY KEY,
  format TEXT NOT NULL, -- ebook or audio
  title TEXT NOT NULL,
  author TEXT NOT NULL DEFAULT '',
  url TEXT, -- of the EPUB or the feed; none for the user's own file
  addedAt INTEGER NOT NULL,
  ${RECORD}
);

-- Apart from the book, so that adding it on a second device cannot overwrite the place.
CREATE TABLE book_places (
  id TEXT PRIMARY KEY, -- the book's id
  chapter INTEGER NOT NULL,
  place REAL NOT NULL, -- from 0 to 1 through a chapter of text, or seconds into a recording
  progress REAL NOT NULL, -- from 0 to 1 through the book
  ${RECORD}
);

-- Outlives the book, so that tidying the shelf changes no year's count.
CREATE TABLE finished_books (
  id TEXT PRIMARY KEY, -- year:bookId
  bookId TEXT NOT NULL,
  date TEXT NOT NULL,
  title TEXT NOT NULL,
  author TEXT NOT NULL DEFAULT '',
  ${RECORD}
);

CREATE TABLE book_outlines (id TEXT PRIMARY KEY, outline TEXT NOT NULL, downloaded INTEGER NOT NULL);

CREATE TABLE job_feeds (id TEXT PRIMARY KEY, feedUrl TEXT NOT NULL, title TEXT NOT NULL, ${RECORD});
CREATE TABLE job_feed_checks (id TEXT PRIMARY KEY, checkedAt INTEGER, etag TEXT, lastModified TEXT, error TEXT);
CREATE TABLE job_listings (
  feedId TEXT NOT NULL,
  id TEXT NOT NULL,
  ${AD},
  publishedAt INTEGER,
  PRIMARY KEY (feedId, id)
);

-- Circled jobs. Each is a copy, so it stays when its listing goes.
CREATE TABLE jobs (
  id TEXT PRIMARY KEY,
  ${AD},
  board TEXT NOT NULL DEFAULT '',
  status TEXT NOT NULL, -- circled, applied, interview or closed
  circledAt INTEGER NOT NULL,
  ${RECORD}
);
`;

export const tables = {
  books: 'sync',
  book_places: 'sync',
  finished_books: 'sync',
  book_outlines: 'cache',
  job_feeds: 'sync',
  job_feed_checks: 'cache',
  job_listings: 'cache',
  jobs: 'sync',
};
