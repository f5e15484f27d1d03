/** Each mark is mirrored by triggers onto the column `items.<mark>At`, where lists can index it. */
export const MARKS = ['read', 'saved', 'liked', 'opened', 'archived', 'hidden'];

const each = (write, separator = '\n') => MARKS.map(write).join(separator);

const mirror = (mark, event) => `
CREATE TRIGGER ${mark}_mark_${event} AFTER ${event} ON marks WHEN NEW.kind = '${mark}' BEGIN
  UPDATE items SET ${mark}At = IIF(NEW.deleted, NULL, NEW.at) WHERE id = NEW.itemId;
END;`;

const count = (row, step) => `
  INSERT INTO unread_counts (sourceId, twinSourceId, unread)
  SELECT ${row}.sourceId, COALESCE(${row}.twinSourceId, ''), ${step}
  WHERE ${row}.inFeed AND ${row}.readAt IS NULL AND ${row}.hiddenAt IS NULL AND NOT ${row}.muted
  ON CONFLICT DO UPDATE SET unread = unread + excluded.unread;`;

const followSource = `
  UPDATE items SET inFeed = NOT NEW.deleted WHERE sourceId = NEW.id AND inFeed = NEW.deleted;
  -- A followed twin takes over as the one that lists show.
  UPDATE items SET (twinOf, twinSourceId) = (SELECT id, sourceId FROM items twin WHERE twin.twinOf = items.id)
  WHERE NEW.deleted AND sourceId = NEW.id AND id IN (SELECT twinOf FROM items WHERE twinSourceId = NEW.id);
  UPDATE items SET twinOf = NULL, twinSourceId = NULL WHERE NEW.deleted AND twinSourceId = NEW.id;`;

export const sql = `
CREATE TABLE items (
  seq INTEGER PRIMARY KEY AUTOINCREMENT, -- order of arrival on this device
  id TEXT NOT NULL UNIQUE,
  sourceId TEXT,                         -- null for a saved page
  guid TEXT,
  url TEXT,
  urlKey TEXT,                           -- addressKey(url)
  title TEXT NOT NULL DEFAULT '',
  excerpt TEXT NOT NULL DEFAULT '',
  author TEXT,
  siteName TEXT,
  imageUrl TEXT,
  language TEXT,
  publishedAt INTEGER NOT NULL,
  firstSeenAt INTEGER NOT NULL,
  fingerprint TEXT,
  minutes INTEGER NOT NULL DEFAULT 0,
  paywalled INTEGER NOT NULL DEFAULT 0,
  summaryOnly INTEGER NOT NULL DEFAULT 0,
  extra TEXT,                            -- JSON: enclosures, videoId, authorEmail, mailto, ...
  twinOf TEXT,                           -- the same post in another feed of its site
  twinSourceId TEXT,
  inFeed INTEGER NOT NULL DEFAULT 0,     -- its source is followed
  muted INTEGER NOT NULL DEFAULT 0,
  ${each((mark) => `${mark}At INTEGER`, ', ')}
);
CREATE INDEX items_by_guid ON items (sourceId, guid);
CREATE INDEX items_by_address ON items (urlKey);
CREATE INDEX items_by_date ON items (publishedAt);
CREATE INDEX items_by_source ON items (sourceId, publishedAt);
CREATE INDEX unread_by_date ON items (publishedAt) WHERE readAt IS NULL;
CREATE INDEX unread_by_source ON items (sourceId, publishedAt) WHERE readAt IS NULL;
CREATE INDEX twins ON items (twinOf) WHERE twinOf IS NOT NULL;
CREATE INDEX twins_by_source ON items (twinSourceId) WHERE twinSourceId IS NOT NULL;
${MARKS.slice(1)
  .map((mark) => `CREATE INDEX ${mark}_items ON items (${mark}At) WHERE ${mark}At IS NOT NULL;`)
  .join('\n')}

-- Lists never read this table. articleHtml is the text extracted from the post's own page.
CREATE TABLE bodies (itemId TEXT PRIMARY KEY, html TEXT NOT NULL, articleHtml TEXT);

-- Marks outlive their post, so a cleared post never returns as new and sync can arrive first.
CREATE TABLE marks (
  id TEXT PRIMARY KEY, -- itemId:kind
  itemId TEXT NOT NULL,
  kind TEXT NOT NULL,
  at INTEGER NOT NULL,
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);
${each((mark) => mirror(mark, 'insert') + mirror(mark, 'update'))}

CREATE TRIGGER item_takes_marks AFTER INSERT ON items
WHEN EXISTS (SELECT 1 FROM marks WHERE id > NEW.id || ':' AND id < NEW.id || ';') BEGIN
  UPDATE items SET
    ${each((mark) => `${mark}At = (SELECT at FROM marks WHERE id = NEW.id || ':${mark}' AND NOT deleted)`, ', ')}
  WHERE seq = NEW.seq;
END;

CREATE TABLE unread_counts (
  sourceId TEXT NOT NULL,
  twinSourceId TEXT NOT NULL,
  unread INTEGER NOT NULL,
  PRIMARY KEY (sourceId, twinSourceId)
) WITHOUT ROWID;
CREATE TRIGGER item_added AFTER INSERT ON items BEGIN ${count('NEW', 1)} END;
CREATE TRIGGER item_changed AFTER UPDATE OF sourceId, twinSourceId, inFeed, muted, readAt, hiddenAt ON items BEGIN
  ${count('OLD', -1)}
  ${count('NEW', 1)}
END;
CREATE TRIGGER item_removed AFTER DELETE ON items BEGIN
  ${count('OLD', -1)}
  DELETE FROM bodies WHERE itemId = OLD.id;
  UPDATE items SET twinOf = NULL, twinSourceId = NULL WHERE twinOf = OLD.id;
END;

CREATE TRIGGER source_added AFTER INSERT ON sources BEGIN ${followSource} END;
CREATE TRIGGER source_toggled AFTER UPDATE OF deleted ON sources WHEN NEW.deleted != OLD.deleted BEGIN
  ${followSource}
END;
`;

export const tables = { items: 'backup', bodies: 'backup', marks: 'sync', unread_counts: 'cache' };

export const keptItems = [
  'SELECT id FROM items WHERE savedAt IS NOT NULL',
  'SELECT id FROM items WHERE likedAt IS NOT NULL',
];

export const alsoChanges = { marks: ['items'], sources: ['items'] };
