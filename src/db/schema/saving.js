const enqueue = (itemId) => `
  INSERT INTO copy_queue (itemId) VALUES (${itemId})
  ON CONFLICT DO UPDATE SET step = 'check', dueAt = 0, attempts = 0, version = version + 1;`;

export const sql = `
-- The address of each saved item, from which another device makes its own copy.
CREATE TABLE saved_links (
  id TEXT PRIMARY KEY, -- the item's
  url TEXT NOT NULL,
  title TEXT NOT NULL DEFAULT '',
  foundAt TEXT,        -- the page or feed that held the address, for the address rule; null if the user gave it
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE offline_copies (
  id TEXT PRIMARY KEY,                   -- the item's
  state TEXT NOT NULL DEFAULT 'waiting', -- waiting, ready, or link when only the address could be kept
  reason TEXT,                           -- why it is not ready, or what a ready copy lacks
  images TEXT,                           -- JSON: { address: { path, type } }
  file TEXT,                             -- JSON: { path, type, size } of a PDF or image
  feedUrl TEXT,
  canonicalKey TEXT,
  passage TEXT                           -- shared text that becomes a highlight if the page has it
);
CREATE INDEX copies_by_canonical ON offline_copies (canonicalKey) WHERE canonicalKey IS NOT NULL;

-- Items whose copy may not match their saved mark. Triggers fill it, so that a swipe, an import, a restore
-- and a sync all reach the worker the same way.
CREATE TABLE copy_queue (
  itemId TEXT PRIMARY KEY,
  step TEXT NOT NULL DEFAULT 'check', -- check needs no network; fetch does
  rank INTEGER NOT NULL DEFAULT 0,
  dueAt INTEGER NOT NULL DEFAULT 0,
  attempts INTEGER NOT NULL DEFAULT 0,
  version INTEGER NOT NULL DEFAULT 0  -- tells the worker that a row changed while it worked
);
CREATE INDEX copy_queue_order ON copy_queue (step, rank);
CREATE TRIGGER save_arrived AFTER INSERT ON marks WHEN NEW.kind = 'saved' BEGIN ${enqueue('NEW.itemId')} END;
CREATE TRIGGER save_toggled AFTER UPDATE ON marks WHEN NEW.kind = 'saved' BEGIN ${enqueue('NEW.itemId')} END;
CREATE TRIGGER saved_link_arrived AFTER INSERT ON saved_links
WHEN NOT EXISTS (SELECT 1 FROM items WHERE id = NEW.id) BEGIN ${enqueue('NEW.id')} END;
CREATE TRIGGER saved_item_arrived AFTER INSERT ON items
WHEN EXISTS (SELECT 1 FROM marks WHERE id = NEW.id || ':saved' AND NOT deleted) BEGIN ${enqueue('NEW.id')} END;

-- A watched page's text when it last changed. The page itself is a source of type 'watch'.
CREATE TABLE watched_pages (id TEXT PRIMARY KEY, lastHash TEXT NOT NULL, text TEXT NOT NULL);
`;

export const tables = {
  saved_links: 'sync',
  offline_copies: 'backup',
  copy_queue: 'cache',
  watched_pages: 'backup',
};
