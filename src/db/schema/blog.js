const RECORD = 'changedAt INTEGER NOT NULL, deleted INTEGER NOT NULL DEFAULT 0';

export const sql = `
-- One account of each kind: blog, mail, mastodon, atproto. Its secret is in the keychain.
CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  details TEXT NOT NULL,              -- JSON: where the secret is sent, and as whom
  options TEXT NOT NULL DEFAULT '{}', -- JSON: whatever may change without a new sign-in
  ${RECORD}
);
CREATE TABLE refused_sign_ins (id TEXT PRIMARY KEY, secretVersion TEXT NOT NULL, message TEXT NOT NULL);

-- Never synced, so what one device sends is not sent again by another.
CREATE TABLE outbox (
  id TEXT PRIMARY KEY,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL,
  account TEXT NOT NULL,               -- '' if it needs none
  lane TEXT,                           -- jobs in one lane go in order
  afterId TEXT,                        -- a job that must be sent first
  label TEXT NOT NULL,
  payload TEXT NOT NULL,
  progress TEXT NOT NULL DEFAULT '{}',
  result TEXT,
  state TEXT NOT NULL DEFAULT 'waiting',
  message TEXT,
  inDoubt INTEGER NOT NULL DEFAULT 0,  -- the server may have it already
  attempts INTEGER NOT NULL DEFAULT 0,
  retryAt INTEGER NOT NULL DEFAULT 0,  -- our own back-off, which a new connection cuts short
  notBefore INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  changedAt INTEGER NOT NULL
);
CREATE INDEX outbox_by_position ON outbox (position);
CREATE INDEX outbox_by_state ON outbox (state, account, position);
CREATE INDEX outbox_by_lane ON outbox (lane, position);

-- The jobs that the user asked this device to send. No backup holds it, so a restored job waits for consent.
CREATE TABLE outbox_cleared (id TEXT PRIMARY KEY);

-- The likes that are on the user's blog.
CREATE TABLE site_likes (
  id TEXT PRIMARY KEY, -- made from the blog's address and the post's
  site TEXT NOT NULL,
  itemId TEXT NOT NULL,
  url TEXT NOT NULL,
  likedAt INTEGER NOT NULL,
  entryUrl TEXT,       -- null if only the user could tell that it arrived
  removed INTEGER NOT NULL DEFAULT 0, -- not a tombstone, since restoring a backup cannot put it back
  ${RECORD}
);

CREATE INDEX site_likes_by_item ON site_likes (itemId);

-- Notes and replies for the user's blog, from the moment that they are posted.
CREATE TABLE site_posts (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,                -- note or reply
  itemId TEXT,                       -- the post that it is about or answers
  content TEXT NOT NULL,             -- JSON: text, quote, links, photos, networks, target
  createdAt INTEGER NOT NULL,
  publishedAt INTEGER,
  blogUrl TEXT,
  copies TEXT NOT NULL DEFAULT '{}', -- JSON: the address of the copy on each network
  ${RECORD}
);
CREATE INDEX site_posts_by_item ON site_posts (itemId);
CREATE INDEX site_posts_by_date ON site_posts (createdAt);

CREATE TABLE site_drafts (id TEXT PRIMARY KEY, itemId TEXT, content TEXT NOT NULL, ${RECORD});
`;

export const tables = {
  accounts: 'sync',
  refused_sign_ins: 'cache',
  outbox: 'backup',
  outbox_cleared: 'cache',
  site_likes: 'sync',
  site_posts: 'sync',
  site_drafts: 'backup',
};

export const keptItems = [
  'SELECT itemId FROM site_posts WHERE itemId IS NOT NULL AND NOT deleted',
  'SELECT itemId FROM site_drafts WHERE itemId IS NOT NULL AND NOT deleted',
];
