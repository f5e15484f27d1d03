const queueForSearch = (itemId) => `
  INSERT INTO search_queue (seq) SELECT seq FROM items WHERE id = ${itemId} ON CONFLICT DO NOTHING;`;

export const sql = `
CREATE TABLE rules (
  id TEXT PRIMARY KEY,
  term TEXT NOT NULL,
  action TEXT NOT NULL, -- mute or alert
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);

-- Muted words that have been matched against every stored post.
CREATE TABLE applied_rules (id TEXT PRIMARY KEY);

CREATE TABLE mutes (itemId TEXT NOT NULL, ruleId TEXT NOT NULL, PRIMARY KEY (itemId, ruleId)) WITHOUT ROWID;
CREATE INDEX mutes_by_rule ON mutes (ruleId);
CREATE TRIGGER mute_added AFTER INSERT ON mutes BEGIN
  UPDATE items SET muted = 1 WHERE id = NEW.itemId AND NOT muted;
END;
CREATE TRIGGER mute_removed AFTER DELETE ON mutes BEGIN
  UPDATE items SET muted = EXISTS (SELECT 1 FROM mutes WHERE itemId = OLD.itemId) WHERE id = OLD.itemId;
END;

CREATE TABLE alerts (
  itemId TEXT NOT NULL,
  ruleId TEXT NOT NULL,
  announced INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (itemId, ruleId)
) WITHOUT ROWID;

-- Holds words only, keyed by items.seq. They are folded before they get here (see searchWords.js).
CREATE VIRTUAL TABLE search USING fts5 (
  words, content = '', contentless_delete = 1, detail = none, tokenize = ascii
);
CREATE TABLE search_queue (seq INTEGER PRIMARY KEY);
CREATE TRIGGER body_added AFTER INSERT ON bodies BEGIN ${queueForSearch('NEW.itemId')} END;
CREATE TRIGGER body_changed AFTER UPDATE ON bodies BEGIN ${queueForSearch('NEW.itemId')} END;
CREATE TRIGGER title_changed AFTER UPDATE OF title ON items WHEN NEW.title != OLD.title BEGIN
  ${queueForSearch('NEW.id')}
END;

CREATE TRIGGER item_leaves_rules AFTER DELETE ON items BEGIN
  DELETE FROM mutes WHERE itemId = OLD.id;
  DELETE FROM alerts WHERE itemId = OLD.id;
  DELETE FROM search WHERE rowid = OLD.seq;
  DELETE FROM search_queue WHERE seq = OLD.seq;
END;
`;

export const tables = {
  rules: 'sync',
  applied_rules: 'cache',
  mutes: 'cache',
  alerts: 'cache',
  search: 'cache',
  search_queue: 'cache',
};

export const alsoChanges = { mutes: ['items'] };
