const enqueue = (id) => `INSERT INTO link_queue VALUES (${id}) ON CONFLICT DO NOTHING;`;
const outdate = (row) => `INSERT INTO stale_blogs VALUES (${row}.blog) ON CONFLICT DO NOTHING;`;

const outdateBlogsOf = (row) => `
  INSERT INTO stale_blogs SELECT blog FROM blog_links WHERE sourceId = ${row}.id ON CONFLICT DO NOTHING;
  INSERT INTO stale_blogs SELECT blog FROM blogrolls WHERE sourceId = ${row}.id AND blog IS NOT NULL
  ON CONFLICT DO NOTHING;`;

export const sql = `
-- People whom the user blocked, and suggestions that they dismissed.
CREATE TABLE people_choices (
  id TEXT PRIMARY KEY, -- kind:target
  kind TEXT NOT NULL,
  target TEXT NOT NULL,
  label TEXT NOT NULL,
  changedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);

-- A post's links as they arrived. A refresh writes only this; the tables below catch up when they are next read.
CREATE TABLE post_links (itemId TEXT PRIMARY KEY, found TEXT NOT NULL);
CREATE TABLE link_queue (itemId TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TRIGGER post_links_added AFTER INSERT ON post_links BEGIN ${enqueue('NEW.itemId')} END;
CREATE TRIGGER post_links_changed AFTER UPDATE ON post_links BEGIN ${enqueue('NEW.itemId')} END;
CREATE TRIGGER post_links_removed AFTER DELETE ON post_links BEGIN ${enqueue('OLD.itemId')} END;
CREATE TRIGGER linking_item_removed AFTER DELETE ON items BEGIN DELETE FROM post_links WHERE itemId = OLD.id; END;
CREATE TRIGGER linking_twin_parted AFTER UPDATE OF twinOf ON items WHEN OLD.twinOf IS NOT NEW.twinOf BEGIN
  ${enqueue('NEW.id')}
END;

-- Links to other sites, by the key of the address, so that it does not matter which end arrived first.
CREATE TABLE links (
  fromId TEXT NOT NULL,
  toKey TEXT NOT NULL,
  anchor TEXT NOT NULL, -- '#fragment' or ''
  kind TEXT NOT NULL,   -- link, reply or like
  url TEXT NOT NULL,
  sourceId TEXT NOT NULL,
  blog TEXT,            -- null where the address is plainly on no blog
  home TEXT,
  PRIMARY KEY (fromId, toKey, anchor)
) WITHOUT ROWID;
CREATE INDEX links_by_target ON links (toKey);

CREATE TABLE blog_links (
  sourceId TEXT NOT NULL,
  blog TEXT NOT NULL,
  home TEXT NOT NULL,
  times INTEGER NOT NULL,
  PRIMARY KEY (sourceId, blog)
) WITHOUT ROWID;
CREATE INDEX blog_links_by_blog ON blog_links (blog);
CREATE INDEX blog_links_by_times ON blog_links (sourceId, times DESC, blog);
CREATE TRIGGER link_added AFTER INSERT ON links WHEN NEW.blog IS NOT NULL BEGIN
  INSERT INTO blog_links VALUES (NEW.sourceId, NEW.blog, NEW.home, 1) ON CONFLICT DO UPDATE SET times = times + 1;
  ${outdate('NEW')}
END;
CREATE TRIGGER link_removed AFTER DELETE ON links WHEN OLD.blog IS NOT NULL BEGIN
  UPDATE blog_links SET times = times - 1 WHERE sourceId = OLD.sourceId AND blog = OLD.blog;
  DELETE FROM blog_links WHERE sourceId = OLD.sourceId AND blog = OLD.blog AND times = 0;
  ${outdate('OLD')}
END;

-- When each person's home page and blogroll were last read.
CREATE TABLE site_visits (id TEXT PRIMARY KEY, visitedAt INTEGER NOT NULL, failure TEXT);

CREATE TABLE blogrolls (
  sourceId TEXT NOT NULL,
  position INTEGER NOT NULL,
  blog TEXT,
  title TEXT NOT NULL,
  url TEXT,
  feedUrl TEXT NOT NULL,
  folder TEXT NOT NULL,
  among INTEGER NOT NULL, -- the length of the blogroll
  PRIMARY KEY (sourceId, position)
) WITHOUT ROWID;
CREATE INDEX blogrolls_by_blog ON blogrolls (blog);
CREATE TRIGGER blogroll_added AFTER INSERT ON blogrolls WHEN NEW.blog IS NOT NULL BEGIN ${outdate('NEW')} END;
CREATE TRIGGER blogroll_removed AFTER DELETE ON blogrolls WHEN OLD.blog IS NOT NULL BEGIN ${outdate('OLD')} END;

-- The sources whose links count towards Discover. Two feeds of one site are one person.
CREATE TABLE recommenders (id TEXT PRIMARY KEY, person TEXT NOT NULL) WITHOUT ROWID;
CREATE TRIGGER recommender_added AFTER INSERT ON recommenders BEGIN ${outdateBlogsOf('NEW')} END;
CREATE TRIGGER recommender_removed AFTER DELETE ON recommenders BEGIN ${outdateBlogsOf('OLD')} END;

CREATE TABLE stale_blogs (blog TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TABLE blog_ranks (
  blog TEXT PRIMARY KEY,
  people INTEGER NOT NULL,
  times INTEGER NOT NULL,
  among INTEGER NOT NULL -- the length of the shortest blogroll that lists it
) WITHOUT ROWID;
CREATE INDEX blogs_by_rank ON blog_ranks (people DESC, times DESC, among, blog);
`;

export const tables = {
  people_choices: 'sync',
  post_links: 'backup',
  link_queue: 'cache',
  links: 'cache',
  blog_links: 'cache',
  site_visits: 'cache',
  blogrolls: 'cache',
  recommenders: 'cache',
  stale_blogs: 'cache',
  blog_ranks: 'cache',
};
